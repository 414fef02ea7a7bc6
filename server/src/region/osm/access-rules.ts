/** Who may use a way or pass a barrier in the UK. docs/streets-and-search.md summarises the rules. */
import { getHighway } from './highways.js';
import type { OsmTags } from './osm-data.js';

export type TravelMode = 'foot' | 'bicycle' | 'bus';

/** From the most specific key to the most general. The first that is present decides. */
export const ACCESS_KEYS: Record<TravelMode, string[]> = {
  foot: ['foot', 'access'],
  bicycle: ['bicycle', 'vehicle', 'access'],
  bus: ['bus', 'psv', 'motor_vehicle', 'vehicle', 'access'],
};

const PERMITTING_VALUES = new Set(['yes', 'designated', 'permissive', 'official', 'destination', 'customers']);
const DENYING_VALUES = new Set([
  'no',
  'private',
  'permit',
  'delivery',
  'agricultural',
  'forestry',
  'military',
  'emergency',
  'dismount',
  'use_sidepath',
]);

const SOLID_BARRIERS = ['wall', 'fence', 'hedge'];
const STEPPED_BARRIERS = ['stile', 'turnstile', 'full-height_turnstile'];
const NARROW_BARRIERS = ['bollard', 'block', 'cycle_barrier', 'kissing_gate', 'motorcycle_barrier', 'planter'];
const CLOSED_BARRIERS: Record<TravelMode, Set<string | undefined>> = {
  foot: new Set(SOLID_BARRIERS),
  bicycle: new Set([...SOLID_BARRIERS, ...STEPPED_BARRIERS]),
  bus: new Set([...SOLID_BARRIERS, ...STEPPED_BARRIERS, ...NARROW_BARRIERS]),
};

const CYCLEWAY_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];

/** A general key such as `access=yes` does not open a footway to bicycles, but `access=no` closes it. */
function resolveAccess(tags: OsmTags, mode: TravelMode, isAllowedByDefault: boolean): boolean {
  for (const key of ACCESS_KEYS[mode]) {
    const value = tags[key] ?? '';
    if (DENYING_VALUES.has(value)) return false;
    if (PERMITTING_VALUES.has(value)) return isAllowedByDefault || key === mode || key === 'psv';
  }
  return isAllowedByDefault;
}

export function canUseWay(tags: OsmTags, mode: TravelMode): boolean {
  const highway = getHighway(tags);
  if (!highway) return false;
  const isMotorway = tags.highway?.startsWith('motorway') === true || tags.motorroad === 'yes';
  if (isMotorway && mode !== 'bus') return false;
  if (mode === 'bicycle' && tags.highway === 'steps') return false;
  const isFootpath = mode === 'bicycle' && tags.designation === 'public_footpath';
  return resolveAccess(tags, mode, highway.modes.includes(mode) && !isFootpath);
}

/** True where a bicycle may not be ridden but may be wheeled. `bicycle=no` forbids that too. */
export function mustPushBicycle(tags: OsmTags): boolean {
  if (canUseWay(tags, 'bicycle') || tags.bicycle === 'no' || tags.bicycle === 'private') return false;
  return canUseWay(tags, 'foot');
}

export function isStepFreeWay(tags: OsmTags): boolean {
  if (tags.highway === 'steps') return tags['ramp:wheelchair'] === 'yes';
  return tags.wheelchair !== 'no';
}

export function canPassNode(tags: OsmTags, mode: TravelMode): boolean {
  if (tags.barrier === undefined || (mode === 'bicycle' && tags.bicycle === 'dismount')) return true;
  return resolveAccess(tags, mode, !CLOSED_BARRIERS[mode].has(tags.barrier) && tags.locked !== 'yes');
}

export function isStepFreeNode({ barrier, wheelchair }: OsmTags): boolean {
  if (barrier === undefined || wheelchair === 'yes') return true;
  return wheelchair !== 'no' && barrier !== 'kissing_gate' && !STEPPED_BARRIERS.includes(barrier);
}

export function isRoundabout({ junction }: OsmTags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}

export function listCyclewayValues(tags: OsmTags): string[] {
  return CYCLEWAY_KEYS.flatMap((key) => tags[key] ?? []);
}

/** 1 if `mode` may only follow the way's nodes, -1 if it may only oppose them, and 0 for both. */
export function getOnewayDirection(tags: OsmTags, mode: 'bicycle' | 'bus'): -1 | 0 | 1 {
  const modeValue = tags[`oneway:${mode}`] ?? (mode === 'bus' ? tags['oneway:psv'] : undefined);
  if (modeValue === undefined && hasContraflow(tags, mode)) return 0;

  const isImplied = isRoundabout(tags) || tags.highway === 'motorway';
  const value = modeValue ?? tags.oneway ?? (isImplied ? 'yes' : 'no');
  if (value === '-1' || value === 'reverse') return -1;
  return value === 'yes' || value === 'true' || value === '1' ? 1 : 0;
}

function hasContraflow(tags: OsmTags, mode: 'bicycle' | 'bus'): boolean {
  if (mode === 'bus') return tags.busway === 'opposite_lane' || tags['busway:right'] === 'opposite_lane';
  return (
    listCyclewayValues(tags).some((value) => value.startsWith('opposite')) ||
    CYCLEWAY_KEYS.some((key) => tags[`${key}:oneway`] === '-1' || tags[`${key}:oneway`] === 'no')
  );
}
