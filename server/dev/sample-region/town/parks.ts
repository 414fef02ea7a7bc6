import { createAreaFeature, type Feature } from '../feature.js';
import { interpolatePoint, measureDistance, measureHeading, movePoint, type Point } from '../geometry/point.js';
import { closeRing, computeCentroid, type Polygon } from '../geometry/polygon.js';
import { createSpline, findNearestIndex, measureLength, samplePolyline } from '../geometry/polyline.js';
import { PARKS } from '../skeleton/sites.js';
import { createOutline } from './site-layout.js';
import { hasFrontage } from './street-classes.js';
import type { GrowthContext } from './street-tracer.js';

/** How far a park's edge moves outwards to meet a road, the river or the railway. */
const MAX_EXPANSION_M = 110;
const VERGE_M = 10;
const PATH_TAGS = { highway: 'footway' };

export function layOutParks(context: GrowthContext): Feature[] {
  return PARKS.map((site) => {
    const edgePoints = samplePolyline(closeRing(createOutline(site, context.random)), 28).slice(1);
    return createAreaFeature(
      edgePoints.map(({ point }) => fitToSurroundings(context, site.point, point)),
      site.tags,
    );
  });
}

function fitToSurroundings({ network, obstacles }: GrowthContext, center: Point, edgePoint: Point): Point {
  const heading = measureHeading(center, edgePoint);
  const radiusM = measureDistance(center, edgePoint);
  const maxRadiusM = radiusM + Math.min(MAX_EXPANSION_M, radiusM * 0.7);
  const road = network.listCrossings(center, movePoint(center, heading, maxRadiusM)).at(0);
  for (let distanceM = radiusM * 0.85; distanceM < (road?.distanceM ?? maxRadiusM); distanceM += 4) {
    if (obstacles.isOccupied(movePoint(center, heading, distanceM))) return movePoint(center, heading, distanceM);
  }
  return road ? movePoint(center, heading, road.distanceM - VERGE_M) : edgePoint;
}

/** Adds a circular walk to a park, and a path to it from each entrance. One path carries on across the middle. */
export function addParkPaths({ network, random }: GrowthContext, outline: Polygon): void {
  const entrances: Point[] = [];
  for (const edgePoint of outline) {
    const point = network.findNearest(edgePoint, 35, hasFrontage)?.point;
    if (point && entrances.every((entrance) => measureDistance(entrance, point) > 140)) entrances.push(point);
  }
  if (entrances.length === 0) return;

  const center = computeCentroid(outline);
  const bends = samplePolyline(closeRing(outline), measureLength(outline) / 9)
    .slice(1)
    .map(({ point }) => interpolatePoint(point, center, random.getNumber(0.18, 0.42)));
  const walk = createSpline(closeRing(bends), 15).slice(1);
  network.addStreet(closeRing(walk), PATH_TAGS);

  const joinIndexes = entrances.map((entrance) => findNearestIndex(walk, entrance));
  entrances.forEach((entrance, index) => network.addStreet([entrance, walk[joinIndexes[index]]], PATH_TAGS));
  const farSide = walk[(joinIndexes[0] + Math.round(walk.length * 0.45)) % walk.length];
  network.addStreet(createSpline([walk[joinIndexes[0]], center, farSide], 15), PATH_TAGS);
}
