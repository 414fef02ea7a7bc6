import type { OsmTags } from '../osm/osm-data.js';
import type { Classification } from './map-feature.js';
import { findTagClass, type TagClasses } from './tag-classes.js';

const LINE_STYLES = {
  motorway: { layer: 'road', minZoom: 7, labelMinZoom: 13 },
  primary: { layer: 'road', minZoom: 7, labelMinZoom: 13 },
  secondary: { layer: 'road', minZoom: 9, labelMinZoom: 13 },
  tertiary: { layer: 'road', minZoom: 10, labelMinZoom: 14 },
  minor: { layer: 'road', minZoom: 11, labelMinZoom: 14 },
  pedestrian: { layer: 'road', minZoom: 13, labelMinZoom: 15 },
  service: { layer: 'road', minZoom: 14, labelMinZoom: 16 },
  cycleway: { layer: 'road', minZoom: 13, labelMinZoom: 16 },
  path: { layer: 'road', minZoom: 14, labelMinZoom: 16 },
  rail: { layer: 'rail', minZoom: 7, labelMinZoom: undefined },
  river: { layer: 'waterway', minZoom: 9, labelMinZoom: 12 },
  stream: { layer: 'waterway', minZoom: 13, labelMinZoom: 15 },
  ferry: { layer: 'ferry', minZoom: 11, labelMinZoom: undefined },
  pier: { layer: 'deck', minZoom: 13, labelMinZoom: undefined },
} as const;

const LINE_CLASSES: TagClasses<keyof typeof LINE_STYLES> = {
  motorway: { highway: ['motorway', 'motorway_link'] },
  primary: { highway: ['trunk', 'trunk_link', 'primary', 'primary_link'] },
  secondary: { highway: ['secondary', 'secondary_link'] },
  tertiary: { highway: ['tertiary', 'tertiary_link'] },
  minor: { highway: ['residential', 'unclassified', 'living_street', 'busway', 'road'] },
  pedestrian: { highway: ['pedestrian'] },
  service: { highway: ['service'] },
  cycleway: { highway: ['cycleway'] },
  path: { highway: ['footway', 'path', 'steps', 'bridleway', 'track'] },
  rail: { railway: ['rail', 'light_rail', 'tram', 'preserved', 'narrow_gauge'] },
  river: { waterway: ['river', 'canal'] },
  stream: { waterway: ['stream', 'drain'] },
  ferry: { route: ['ferry'] },
  pier: { man_made: ['pier', 'breakwater'] },
};

/** Lines that would double a street, or clutter the map without helping anyone to find the way. */
const OMITTED_CLASSES: TagClasses = {
  omitted: { footway: ['sidewalk', 'crossing'], service: ['driveway', 'parking_aisle'], area: ['yes'] },
};

const MINOR_LINE_MIN_ZOOM = 12;
const ROAD_NUMBER_MIN_ZOOMS: Record<string, number | undefined> = { motorway: 9, primary: 11, secondary: 13 };

/** Returns the line itself, followed by the labels that run along it. */
export function classifyLine(tags: OsmTags, name: string | undefined): Classification[] {
  const lineClass = findTagClass(LINE_CLASSES, tags);
  if (!lineClass || findTagClass(OMITTED_CLASSES, tags)) return [];
  const { layer, minZoom, labelMinZoom } = LINE_STYLES[lineClass];
  const structure = getStructure(tags);
  if (structure === 'tunnel' && layer === 'waterway') return [];

  const isMinor = tags.highway?.endsWith('_link') || (layer === 'rail' && tags.service !== undefined);
  const isCyclePath = lineClass === 'path' && tags.bicycle === 'designated';
  const line: Classification = {
    layer,
    class: isCyclePath ? 'cycleway' : lineClass,
    minZoom: isCyclePath ? LINE_STYLES.cycleway.minZoom : minZoom,
    ...(structure && { structure }),
  };
  if (isMinor) return [{ ...line, isMinor, minZoom: MINOR_LINE_MIN_ZOOM }];

  const classifications = [line];
  if (name && labelMinZoom) {
    classifications.push({ layer: 'line_label', class: lineClass, name, minZoom: labelMinZoom });
  }
  const roadNumber = tags.ref?.match(/^[ABM]\d+(\(M\))?/)?.[0];
  const roadNumberMinZoom = ROAD_NUMBER_MIN_ZOOMS[lineClass];
  if (roadNumber && roadNumberMinZoom) {
    classifications.push({ layer: 'line_label', class: 'number', name: roadNumber, minZoom: roadNumberMinZoom });
  }
  return classifications;
}

function getStructure(tags: OsmTags): Classification['structure'] {
  if (tags.bridge && tags.bridge !== 'no') return 'bridge';
  if (tags.tunnel === 'yes' || tags.tunnel === 'culvert') return 'tunnel';
  return undefined;
}
