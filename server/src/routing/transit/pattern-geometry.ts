import { computeDistanceM, type Coordinate } from '../../geo/index.js';
import { findBusPath } from '../street/bus-path.js';
import type { LatLon } from '../street/route-line.js';
import type { StreetGraph } from '../street/street-graph.js';
import { matchStopsToShape, type ShapeMatch } from './shape-matching.js';
import type { Pattern, Timetable } from './timetable.js';

/** The line that a pattern's vehicles follow. A hop runs from one stop position to the next. */
export interface PatternGeometry {
  /** lat, lon, lat, lon, ... in degrees. */
  points: Float32Array;
  /** By stop position, the index of its point. */
  stopPointIndexes: number[];
  /** By stop position, the distance from the first stop. */
  stopDistancesM: number[];
  /** By hop, whether it is drawn as a straight line for lack of a shape and of streets. */
  isHopStraight: boolean[];
}

/** A shape further than this from a stop does not describe the hops beside it. */
const MAX_SHAPE_OFFSET_M = 150;
/** Some publishers' shapes only join the stops. A hop this long with no shape point inside it is taken to be one. */
const MAX_SINGLE_SEGMENT_HOP_M = 300;

/** Uses each pattern's shape, else the streets for a bus, else straight lines. Indexed like `Timetable.patterns`. */
export function buildPatternGeometries(timetable: Timetable, graph: StreetGraph): PatternGeometry[] {
  const busPathsByStopPair = new Map<string, LatLon[] | undefined>();

  function findStreetHop(pattern: Pattern, position: number): LatLon[] | undefined {
    if (timetable.routes[pattern.routeIndex].mode !== 'bus') return undefined;
    const [from, to] = pattern.stopIndexes.slice(position, position + 2);
    const key = `${from} ${to}`;
    if (!busPathsByStopPair.has(key))
      busPathsByStopPair.set(key, findBusPath(graph, timetable.stops[from], timetable.stops[to]));
    return busPathsByStopPair.get(key);
  }

  return timetable.patterns.map((pattern) => {
    const stops = pattern.stopIndexes.map((stopIndex) => timetable.stops[stopIndex]);
    const shape: Float32Array | undefined = timetable.shapes[pattern.shapeIndex];
    const matches = shape && shape.length >= 4 ? matchStopsToShape(stops, shape) : undefined;
    const hops = stops
      .slice(1)
      .map(
        (_, position) =>
          (matches && sliceShape(shape, matches[position], matches[position + 1])) ?? findStreetHop(pattern, position),
      );
    return joinHops(stops, hops);
  });
}

function sliceShape(shape: Float32Array, from: ShapeMatch, to: ShapeMatch): LatLon[] | undefined {
  if (from.offsetM > MAX_SHAPE_OFFSET_M || to.offsetM > MAX_SHAPE_OFFSET_M) return undefined;
  const polyline: LatLon[] = [[from.lat, from.lon]];
  for (let index = from.segmentIndex + 1; index <= to.segmentIndex; index++)
    polyline.push([shape[2 * index], shape[2 * index + 1]]);
  polyline.push([to.lat, to.lon]);

  const isEndPoint = ([lat, lon]: LatLon) => [from, to].some((end) => computeDistanceM(end, { lat, lon }) < 1);
  return computeDistanceM(from, to) > MAX_SINGLE_SEGMENT_HOP_M && polyline.every(isEndPoint) ? undefined : polyline;
}

function joinHops(stops: Coordinate[], hops: (LatLon[] | undefined)[]): PatternGeometry {
  const points: number[] = [];
  const stopPointIndexes = [0];
  const stopDistancesM = [0];
  let previous: Coordinate | undefined;
  let distanceM = 0;
  hops.forEach((hop, position) => {
    for (const [lat, lon] of hop ?? stops.slice(position, position + 2).map((stop) => [stop.lat, stop.lon])) {
      if (previous?.lat === lat && previous.lon === lon) continue;
      if (previous) distanceM += computeDistanceM(previous, { lat, lon });
      previous = { lat, lon };
      points.push(lat, lon);
    }
    stopPointIndexes.push(points.length / 2 - 1);
    stopDistancesM.push(Math.round(distanceM));
  });
  return { points: new Float32Array(points), stopPointIndexes, stopDistancesM, isHopStraight: hops.map((hop) => !hop) };
}
