import type { Tags } from '../feature.js';
import { convertToRadians, measureHeading, type Pose, RIGHT_ANGLE } from '../geometry/point.js';
import { measureLength, measureVertexHeading } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { type District, findDistrict } from '../skeleton/districts.js';
import { NAME_VOCABULARIES } from '../skeleton/street-names.js';
import { GROWTH_RULES, type GrowthRule } from './growth-rules.js';
import { hasFrontage } from './street-classes.js';
import { listPoints, type Street } from './street-network.js';
import { castRay, type GrowthContext, type Trace, traceStreet } from './street-tracer.js';

const ALLEY_REACH_M = 85;
const NAME_ATTEMPT_COUNT = 30;

/** Adds the side streets of one round of GROWTH_RULES to every district. */
export function growStreets(context: GrowthContext, roundIndex: number): void {
  const { network, random } = context;
  const usedNames = new Set(network.streets.map((street) => street.tags.name));

  // The iterator also visits the streets that this loop adds, so growth spreads outwards from the main roads.
  for (const parent of network.streets) {
    for (const origin of listOrigins(parent)) {
      const district = findDistrict(origin.point);
      const rule = district && GROWTH_RULES[district.style].at(roundIndex);
      if (!rule || !random.getBoolean(rule.startProbability)) continue;
      const heading = chooseHeading(origin.heading, district, rule, random);
      if (heading === undefined) continue;

      const trace = traceStreet(context, { point: origin.point, heading }, district, rule);
      if (measureLength(trace.points) < rule.lengthM[0]) continue;
      const name = chooseName(trace, district, usedNames, random);
      network.addStreet(trace.points, { ...chooseTags(trace, district, roundIndex, random), name });
    }
  }
}

/** Links some of the dead ends to the street beyond them with a footway, a cycleway or steps. */
export function addAlleys(context: GrowthContext): void {
  const deadEnds = context.network.streets.filter(
    (street) => hasFrontage(street) && street.nodes.at(-1)?.streets.length === 1,
  );
  for (const street of deadEnds) addAlley(context, street);
}

/** Returns a pose at right angles to `street` at each of its inner nodes, for one side and then the other. */
function listOrigins(street: Street): Pose[] {
  if (!hasFrontage(street)) return [];
  const points = listPoints(street);
  return [RIGHT_ANGLE, -RIGHT_ANGLE].flatMap((turn) =>
    points.map((point, index) => ({ point, heading: measureVertexHeading(points, index) + turn })).slice(1, -1),
  );
}

function chooseHeading(normal: number, district: District, rule: GrowthRule, random: Random): number | undefined {
  if (!rule.alignment) return normal + random.getNumber(-rule.jitter, rule.jitter) * 1.5;
  const axis = convertToRadians(district.axisDegrees ?? 0);
  const interval = rule.alignment === 'axis' ? Math.PI : RIGHT_ANGLE;
  const heading = axis + Math.round((normal - axis) / interval) * interval;
  return Math.abs(heading - normal) < convertToRadians(35) ? heading : undefined;
}

function chooseName(trace: Trace, district: District, usedNames: Set<string>, random: Random): string {
  const { stems, throughSuffixes, deadEndSuffixes } = NAME_VOCABULARIES[district.style];
  const suffixes = trace.isDeadEnd && measureLength(trace.points) < 200 ? deadEndSuffixes : throughSuffixes;
  let name = '';
  for (let attempt = 0; attempt < NAME_ATTEMPT_COUNT && (!name || usedNames.has(name)); attempt++) {
    name = `${random.pickItem(stems)} ${random.pickItem(suffixes)}`;
  }
  usedNames.add(name);
  return name;
}

function chooseTags(trace: Trace, { style }: District, roundIndex: number, random: Random): Tags {
  if (style === 'industrial') return { highway: 'unclassified', maxspeed: '30 mph' };
  if (style === 'medieval' && roundIndex >= 2) return { highway: random.pickItem(['pedestrian', 'service']) };
  const tags = { highway: 'residential', maxspeed: roundIndex === 0 && style !== 'medieval' ? '30 mph' : '20 mph' };
  // Contraflow cycling keeps every node reachable by bicycle, whichever streets become one-way.
  const isOneWay = (style === 'medieval' || style === 'victorian') && !trace.isDeadEnd && random.getBoolean(0.2);
  return isOneWay ? { ...tags, oneway: 'yes', 'oneway:bicycle': 'no' } : tags;
}

function addAlley(context: GrowthContext, street: Street): void {
  const { network, random } = context;
  const [previous, point] = listPoints(street).slice(-2);
  const hit = castRay(context, { point, heading: measureHeading(previous, point) }, ALLEY_REACH_M);
  if (!hit || hit.distanceM < 8 || !random.getBoolean(0.55)) return;
  const highway = random.pickItem(['footway', 'footway', 'footway', 'cycleway', 'cycleway']);
  const isSteps = hit.distanceM < 45 && random.getBoolean(0.12);
  network.addStreet([point, hit.point], isSteps ? { highway: 'steps' } : { highway, foot: 'designated' });
}
