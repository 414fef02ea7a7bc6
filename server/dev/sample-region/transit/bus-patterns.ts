import { measureDistance, type Point } from '../geometry/point.js';
import { measureVertexHeading } from '../geometry/polyline.js';
import { BUS_ROUTES, type BusRoutePlan } from '../skeleton/bus-routes.js';
import { findDistrict } from '../skeleton/districts.js';
import type { StreetNetwork, StreetNode } from '../town/street-network.js';
import { findBusPath, findReturnPath } from './bus-paths.js';
import { type BusStop, BusStopCatalogue } from './bus-stops.js';

/** One branch of a route in one direction. */
export interface BusPattern {
  route: BusRoutePlan;
  directionId: number;
  branchIndex: number;
  shape: Point[];
  calls: { stop: BusStop; offsetMinutes: number }[];
}

const TOWN_SPEED_M_PER_S = 7;
const COUNTRY_SPEED_M_PER_S = 13;
const DWELL_SECONDS = 22;

export function createBusPatterns(network: StreetNetwork): BusPattern[] {
  const catalogue = new BusStopCatalogue(network);
  const paths = BUS_ROUTES.flatMap((route) =>
    route.branches.flatMap((names, branchIndex) => {
      const outbound = findBusPath(names.map((name) => catalogue.getTimingPointNode(name)));
      return [outbound, findReturnPath(outbound)].map((path, directionId) => ({
        route,
        branchIndex,
        directionId,
        path,
      }));
    }),
  );
  // Every stop exists before any calls are listed, so routes that share a road share all of its stops.
  for (const { path } of paths) catalogue.addStopsAlong(path);
  return paths.map(({ path, ...pattern }) => ({
    ...pattern,
    shape: path.map((node) => node.point),
    calls: listCalls(path, catalogue),
  }));
}

function listCalls(path: StreetNode[], catalogue: BusStopCatalogue): BusPattern['calls'] {
  const points = path.map((node) => node.point);
  const calls: BusPattern['calls'] = [];
  let elapsedSeconds = 0;
  path.forEach((node, index) => {
    const speedMPerS = findDistrict(node.point) ? TOWN_SPEED_M_PER_S : COUNTRY_SPEED_M_PER_S;
    elapsedSeconds += measureDistance(points[index - 1] ?? node.point, node.point) / speedMPerS;
    const stop = catalogue.findStop(node, measureVertexHeading(points, index));
    if (!stop) return;
    calls.push({ stop, offsetMinutes: Math.round(elapsedSeconds / 60) });
    elapsedSeconds += DWELL_SECONDS;
  });
  return calls;
}

export function listServedStops(patterns: BusPattern[]): BusStop[] {
  const stops = new Set(patterns.flatMap(({ calls }) => calls.map(({ stop }) => stop)));
  return [...stops].sort((a, b) => a.id.localeCompare(b.id));
}
