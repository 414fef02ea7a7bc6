import type { WayKind } from '../../routing/street/street-graph.js';
import type { OsmTags } from './osm-data.js';

/** The rows of the cycle profiles' table, from the most pleasant to ride to the least. */
export type RidingClass =
  | 'cyclePath'
  | 'sharedPath'
  | 'track'
  | 'residential'
  | 'service'
  | 'unclassified'
  | 'tertiary'
  | 'secondary'
  | 'primary'
  | 'trunk';

export interface Highway {
  kind: WayKind;
  ridingClass: RidingClass;
  /** Who may use the way when no access tag says otherwise. */
  modes: string[];
  /** On the level, and on the surface that such a way usually has. */
  cycleKmh: number;
  busKmh: number;
}

const ALL = ['foot', 'bicycle', 'bus'];
const NO_MOTORS = ['foot', 'bicycle'];

// prettier-ignore
const HIGHWAYS = new Map<string | undefined, Highway>(Object.entries({
  motorway:      { kind: 'road',        ridingClass: 'trunk',        modes: ['bus'],   cycleKmh: 18, busKmh: 70 },
  trunk:         { kind: 'road',        ridingClass: 'trunk',        modes: ALL,       cycleKmh: 18, busKmh: 50 },
  primary:       { kind: 'road',        ridingClass: 'primary',      modes: ALL,       cycleKmh: 18, busKmh: 42 },
  secondary:     { kind: 'road',        ridingClass: 'secondary',    modes: ALL,       cycleKmh: 18, busKmh: 38 },
  tertiary:      { kind: 'road',        ridingClass: 'tertiary',     modes: ALL,       cycleKmh: 18, busKmh: 35 },
  unclassified:  { kind: 'road',        ridingClass: 'unclassified', modes: ALL,       cycleKmh: 17, busKmh: 28 },
  road:          { kind: 'road',        ridingClass: 'unclassified', modes: ALL,       cycleKmh: 17, busKmh: 22 },
  residential:   { kind: 'road',        ridingClass: 'residential',  modes: ALL,       cycleKmh: 17, busKmh: 22 },
  living_street: { kind: 'road',        ridingClass: 'residential',  modes: ALL,       cycleKmh: 14, busKmh: 12 },
  busway:        { kind: 'road',        ridingClass: 'unclassified', modes: ['bus'],   cycleKmh: 18, busKmh: 42 },
  bus_guideway:  { kind: 'road',        ridingClass: 'unclassified', modes: ['bus'],   cycleKmh: 18, busKmh: 60 },
  service:       { kind: 'serviceRoad', ridingClass: 'service',      modes: ALL,       cycleKmh: 14, busKmh: 14 },
  track:         { kind: 'track',       ridingClass: 'track',        modes: NO_MOTORS, cycleKmh: 10, busKmh: 10 },
  cycleway:      { kind: 'cyclePath',   ridingClass: 'cyclePath',    modes: NO_MOTORS, cycleKmh: 17, busKmh: 10 },
  bridleway:     { kind: 'path',        ridingClass: 'track',        modes: NO_MOTORS, cycleKmh: 8,  busKmh: 10 },
  path:          { kind: 'path',        ridingClass: 'sharedPath',   modes: NO_MOTORS, cycleKmh: 9,  busKmh: 10 },
  pedestrian:    { kind: 'path',        ridingClass: 'sharedPath',   modes: ['foot'],  cycleKmh: 11, busKmh: 12 },
  footway:       { kind: 'path',        ridingClass: 'sharedPath',   modes: ['foot'],  cycleKmh: 13, busKmh: 10 },
  corridor:      { kind: 'path',        ridingClass: 'sharedPath',   modes: ['foot'],  cycleKmh: 8,  busKmh: 10 },
  elevator:      { kind: 'path',        ridingClass: 'sharedPath',   modes: ['foot'],  cycleKmh: 8,  busKmh: 10 },
  platform:      { kind: 'pavement',    ridingClass: 'sharedPath',   modes: ['foot'],  cycleKmh: 8,  busKmh: 10 },
  steps:         { kind: 'steps',       ridingClass: 'sharedPath',   modes: ['foot'],  cycleKmh: 8,  busKmh: 10 },
}));

/** A slip road such as `trunk_link` counts as its road. Undefined for a way that nobody can use. */
export function getHighway(tags: OsmTags): Highway | undefined {
  return HIGHWAYS.get(tags.highway) ?? HIGHWAYS.get(tags.highway?.replace(/_link$/, ''));
}
