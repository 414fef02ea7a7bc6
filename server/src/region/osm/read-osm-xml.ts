import { createReadStream } from 'node:fs';

import sax from 'sax';

import { getErrorMessage } from '../../errors.js';
import { quoteValue } from '../region-file-error.js';
import { createOsmData, NO_TAGS, type OsmData, type OsmMember } from './osm-data.js';

type Attributes = Record<string, string | undefined>;

/** The children of the node, way or relation that is being read. */
interface Children {
  tags: [string, string][];
  nodeIds: number[];
  members: OsmMember[];
}

export async function readOsmXml(path: string): Promise<OsmData> {
  const osm = createOsmData();
  const parser = sax.parser(true);
  let children: Children = { tags: [], nodeIds: [], members: [] };
  const openElements: Attributes[] = [];

  parser.onerror = (error) => {
    throw new Error(`invalid XML: ${error.message.split('\n')[0]}`);
  };
  parser.onopentag = (tag) => {
    const { name, attributes } = tag as sax.Tag;
    if (openElements.length === 0 && name !== 'osm') {
      throw new Error(`the root element is <${name}>, expected <osm>`);
    }
    if (openElements.length === 1) children = { tags: [], nodeIds: [], members: [] };
    else addChild(children, name, attributes);
    openElements.push(attributes);
  };
  parser.onclosetag = (name) => {
    const attributes = openElements.pop();
    if (attributes && openElements.length === 1) addElement(osm, name, attributes, children);
  };

  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of createReadStream(path)) {
    const text = decoder.decode(chunk as Buffer, { stream: true });
    reportLine(parser, () => parser.write(text));
  }
  reportLine(parser, () => parser.close());
  return osm;
}

function reportLine(parser: sax.SAXParser, parseText: () => void): void {
  try {
    parseText();
  } catch (error) {
    throw new Error(`line ${parser.line + 1}: ${getErrorMessage(error)}`, { cause: error });
  }
}

function addChild(children: Children, name: string, attributes: Attributes): void {
  const { k: key, v: value, type, role = '' } = attributes;
  if (name === 'tag' && key !== undefined && value !== undefined) children.tags.push([key, value]);
  if (name === 'nd') children.nodeIds.push(readNumber(attributes, 'ref'));
  if (name === 'member' && (type === 'node' || type === 'way' || type === 'relation')) {
    children.members.push({ type, ref: readNumber(attributes, 'ref'), role });
  }
}

function addElement(osm: OsmData, name: string, attributes: Attributes, children: Children): void {
  if (name !== 'node' && name !== 'way' && name !== 'relation') return;
  // Editors such as JOSM keep deleted elements in the files that they save.
  if (attributes.action === 'delete' || attributes.visible === 'false') return;

  const id = readNumber(attributes, 'id');
  const tags = children.tags.length > 0 ? Object.fromEntries(children.tags) : NO_TAGS;
  if (name === 'node') {
    const lat = readNumber(attributes, 'lat', 90);
    const lon = readNumber(attributes, 'lon', 180);
    osm.nodes.set(id, { id, lat, lon, tags });
  } else if (name === 'way') osm.ways.set(id, { id, nodeIds: children.nodeIds, tags });
  else osm.relations.set(id, { id, members: children.members, tags });
}

function readNumber(attributes: Attributes, name: string, limit = Number.MAX_SAFE_INTEGER): number {
  const text = attributes[name] ?? '';
  const value = text.trim() === '' ? NaN : Number(text);
  if (!(Math.abs(value) <= limit)) throw new Error(`${name} ${quoteValue(text)} is not a valid value`);
  return value;
}
