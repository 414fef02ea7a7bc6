import type { OccupancyGrid } from '../geometry/occupancy-grid.js';
import {
  interpolatePoint,
  measureDistance,
  movePoint,
  type Point,
  type Pose,
  projectOntoSegment,
  RIGHT_ANGLE,
} from '../geometry/point.js';
import { evaluateBezier } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { type District, findDistrict } from '../skeleton/districts.js';
import type { GrowthRule } from './growth-rules.js';
import { hasFrontage } from './street-classes.js';
import type { Segment, SegmentHit, StreetNetwork } from './street-network.js';

export interface GrowthContext {
  network: StreetNetwork;
  /** Ground that no generated street may enter. */
  obstacles: OccupancyGrid;
  random: Random;
}

export interface Trace {
  points: Point[];
  isDeadEnd: boolean;
}

const STEP_M = 17.5;
/** A street that meets another within this distance joins it or ends. */
const LOOK_AHEAD_M = 52;
/** How far a street that cannot continue looks for a street to join. */
const JOIN_REACH_M = 95;
const MIN_CLEARANCE_M = 24;
/** Streets with less curvature than this, such as terraces, keep square corners. */
const MIN_ROUNDED_CURVATURE = 0.1;
const MAX_TOTAL_TURN = 0.85 * Math.PI;

/** Extends a street from `origin`, one step at a time, until it meets another or runs out of room. */
export function traceStreet(context: GrowthContext, origin: Pose, district: District, rule: GrowthRule): Trace {
  const { network, obstacles, random } = context;
  const maxStepCount = random.getNumber((rule.lengthM[0] + rule.lengthM[1]) / 2, rule.lengthM[1]) / STEP_M;
  const shouldJoin = random.getBoolean(rule.joinProbability);
  const turnPerStep = (random.getNumber(-rule.curvature, rule.curvature) * STEP_M) / 100;
  const points = [origin.point];
  let { point, heading } = origin;

  while (points.length <= maxStepCount && Math.abs(heading - origin.heading) < MAX_TOTAL_TURN) {
    const next = movePoint(point, heading, STEP_M);
    if (obstacles.overlapsSegment(point, next)) break;
    if (isCrowded(network, { point: next, heading }, rule.spacingM, points.length === 1)) break;
    if (!canContinueInto(district, findDistrict(next))) break;
    if (network.listCrossings(point, movePoint(point, heading, LOOK_AHEAD_M)).length > 0) break;
    points.push(next);
    point = next;
    heading += turnPerStep + random.getNumber(-rule.jitter, rule.jitter);
  }

  const junction =
    shouldJoin && points.length > 1 ? findJunction(context, { point, heading }, points.length > 3) : undefined;
  if (!junction) return { points, isDeadEnd: true };
  const isCurved = rule.curvature >= MIN_ROUNDED_CURVATURE && points.length > 3;
  return { points: isCurved ? joinWithBend(points, junction) : [...points, junction.point], isDeadEnd: false };
}

/** A street stops where the style of building changes, except between the two suburban styles. */
function canContinueInto(from: District, to: District | undefined): boolean {
  if (!to) return false;
  return from.style === to.style || [from, to].every(({ style }) => style === 'interwar' || style === 'estate');
}

/** Replaces the corner between the end of `points` and the line to `junction` with a curve. */
function joinWithBend(points: Point[], junction: SegmentHit): Point[] {
  const [bendStart, , corner] = points.slice(-3);
  const bendEnd = interpolatePoint(corner, junction.point, Math.min(0.6, (2 * STEP_M) / junction.distanceM));
  const bend = [0.2, 0.4, 0.6, 0.8, 1].map((fraction) => evaluateBezier([bendStart, corner, bendEnd], fraction));
  return [...points.slice(0, -2), ...bend, junction.point];
}

/** Returns the first street ahead of `pose` within `reachM`, if no obstacle lies before it. */
export function castRay({ network, obstacles }: GrowthContext, pose: Pose, reachM: number): SegmentHit | undefined {
  const hit = network.listCrossings(pose.point, movePoint(pose.point, pose.heading, reachM)).at(0);
  return hit && !obstacles.overlapsSegment(pose.point, hit.point) ? hit : undefined;
}

function findJunction(context: GrowthContext, { point, heading }: Pose, mayTurn: boolean): SegmentHit | undefined {
  for (const turn of mayTurn ? [0, RIGHT_ANGLE, -RIGHT_ANGLE] : [0]) {
    const hit = castRay(context, { point, heading: heading + turn }, JOIN_REACH_M);
    if (!hit || !hasFrontage(hit.segment.street) || measureAlignment(hit.segment, heading + turn) > 0.75) continue;
    const midpoint = movePoint(point, heading + turn, hit.distanceM / 2);
    if (!isCrowded(context.network, { point: midpoint, heading: heading + turn }, 36, true)) return hit;
  }
  return undefined;
}

/** Whether a parallel street is abreast of `pose` within `spacingM`, or, except `isNearJunction`, any street is too close. */
function isCrowded(
  network: StreetNetwork,
  { point, heading }: Pose,
  spacingM: number,
  isNearJunction: boolean,
): boolean {
  const cos = Math.cos(heading);
  const sin = Math.sin(heading);
  for (const segment of network.listSegmentsNear(point, spacingM)) {
    const nearest = projectOntoSegment(point, segment.start.point, segment.end.point);
    const distanceM = measureDistance(point, nearest);
    if (distanceM > spacingM) continue;
    if (distanceM < (isNearJunction ? MIN_CLEARANCE_M / 2 : MIN_CLEARANCE_M)) return true;
    const isAbreast = Math.abs((nearest[0] - point[0]) * cos + (nearest[1] - point[1]) * sin) < STEP_M * 0.7;
    if (isAbreast && hasFrontage(segment.street) && measureAlignment(segment, heading) > 0.72) return true;
  }
  return false;
}

/** Returns 1 when `segment` is parallel to `heading` and 0 when it is perpendicular. */
function measureAlignment({ start, end }: Segment, heading: number): number {
  const dotProduct =
    (end.point[0] - start.point[0]) * Math.cos(heading) + (end.point[1] - start.point[1]) * Math.sin(heading);
  return Math.abs(dotProduct) / measureDistance(start.point, end.point);
}
