import type { OsmTags } from '../osm/osm-data.js';

/** For each class, the OSM values that select it, by key. The first matching class wins. */
export type TagClasses<Class extends string = string> = Record<Class, Record<string, string[]>>;

export function findTagClass<Class extends string>(classes: TagClasses<Class>, tags: OsmTags): Class | undefined {
  for (const className in classes) {
    for (const key in classes[className]) {
      const value = tags[key];
      if (value !== undefined && classes[className][key].includes(value)) return className;
    }
  }
  return undefined;
}
