import type { Tags } from '../feature.js';
import { measureDistance, measureHeading, movePoint, type Point, warpPoint } from '../geometry/point.js';
import { closeRing, createCircle } from '../geometry/polygon.js';
import { createSpline, offsetPolyline } from '../geometry/polyline.js';
import { RIVER, RIVER_MAX_WIDTH_M } from '../skeleton/landscape.js';
import { BYPASS, COUNTRY_LANES, PATHS, ROUNDABOUTS, TOWN_ROADS } from '../skeleton/roads.js';
import type { StreetNetwork } from './street-network.js';

const VERTEX_INTERVAL_M = 19;
const BEND_LENGTH_M = 45;
const SNAP_RADIUS_M = 110;
const CARRIAGEWAY_OFFSET_M = 9;

export const RIVERSIDE_PATH_NAME = 'Wren Valley Way';

/** Adds the roads and paths of the skeleton to `network`. */
export function addMainRoads(network: StreetNetwork): void {
  for (const { point, radiusM, highway } of ROUNDABOUTS) {
    network.addStreet(closeRing(createCircle(point, radiusM, 20)), { highway, junction: 'roundabout' });
  }

  const bypass = createSpline(BYPASS.points, VERTEX_INTERVAL_M);
  addRoad(network, offsetPolyline(bypass, CARRIAGEWAY_OFFSET_M), BYPASS.tags);
  addRoad(network, offsetPolyline(bypass.toReversed(), CARRIAGEWAY_OFFSET_M), BYPASS.tags);

  for (const { points, tags } of TOWN_ROADS) {
    addRoad(network, createSpline(snapEnds(network, points), VERTEX_INTERVAL_M, BEND_LENGTH_M), tags);
  }
  for (const { points, tags } of COUNTRY_LANES) {
    addRoad(network, createSpline(snapEnds(network, addBends(points)), VERTEX_INTERVAL_M), tags);
  }

  const southBank = offsetPolyline(RIVER, -(RIVER_MAX_WIDTH_M / 2 + 12));
  addRoad(network, southBank, {
    highway: 'cycleway',
    name: RIVERSIDE_PATH_NAME,
    foot: 'designated',
    surface: 'asphalt',
  });
  for (const { points, tags } of PATHS) {
    addRoad(network, createSpline(snapEnds(network, points), VERTEX_INTERVAL_M), tags);
  }
}

/** Country lanes follow old field edges, so they bend between their control points. */
function addBends(points: Point[]): Point[] {
  const innerPoints = createSpline(points, 130, BEND_LENGTH_M).slice(1, -1);
  return [points[0], ...innerPoints.map((point) => warpPoint(point, 42, 800)), ...points.slice(-1)];
}

function snapEnds(network: StreetNetwork, points: Point[]): Point[] {
  return points.map((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    if (!isEnd || findRoundabout(point)) return point;
    return network.findNearest(point, SNAP_RADIUS_M)?.point ?? point;
  });
}

function findRoundabout(point: Point) {
  return ROUNDABOUTS.find((roundabout) => measureDistance(roundabout.point, point) < roundabout.radiusM + 6);
}

/** Adds `points` as one street for each stretch between roundabouts. */
function addRoad(network: StreetNetwork, points: Point[], tags: Tags): void {
  let stretch: Point[] = [];
  points.forEach((point, index) => {
    if (findRoundabout(point)) return;
    const previousEntry = index > 0 ? findRoundaboutEntry(network, point, points[index - 1]) : [];
    const nextEntry = index < points.length - 1 ? findRoundaboutEntry(network, point, points[index + 1]) : [];
    stretch.push(...previousEntry, point, ...nextEntry);
    if (nextEntry.length > 0 || index === points.length - 1) {
      network.addStreet(stretch, tags);
      stretch = [];
    }
  });
}

/** Returns the point where a road at `point` meets the roundabout that contains `neighbour`, or no point. */
function findRoundaboutEntry(network: StreetNetwork, point: Point, neighbour: Point): Point[] {
  const roundabout = findRoundabout(neighbour);
  if (!roundabout) return [];
  const entry = movePoint(roundabout.point, measureHeading(roundabout.point, point), roundabout.radiusM);
  return [network.findNearest(entry, roundabout.radiusM)?.point ?? entry];
}
