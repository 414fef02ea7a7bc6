import { computeDistanceM, roundDegrees, type Coordinate } from '../../geo/index.js';
import type { ArcSpan } from './arc-search.js';
import { getEdge, getEdgeLengthM, isForwardArc, type StreetGraph } from './street-graph.js';

export type LatLon = [lat: number, lon: number];

/** The geometry of a route. The first three arrays are parallel. */
export interface RouteLine {
  polyline: LatLon[];
  /** Distance from the start of the route. */
  offsetsM: number[];
  elevationsM: number[];
  /** For each span, the index in `polyline` of its start; then that of the last span's end. */
  spanStarts: number[];
}

const MIN_POINT_SPACING_M = 0.05;

/** If `from` and `to` are given, straight lines join them to the ends of the spans. */
export function traceRouteLine(
  graph: StreetGraph,
  spans: ArcSpan[],
  ends?: { from: Coordinate; to: Coordinate },
): RouteLine {
  const line: RouteLine = { polyline: [], offsetsM: [], elevationsM: [], spanStarts: [] };
  const start = interpolatePoint(graph, spans[0].arc, spans[0].startFraction);
  if (ends) addPoint(line, ends.from.lat, ends.from.lon, start.elevationM, 0);
  addPoint(line, start.lat, start.lon, start.elevationM, ends ? computeDistanceM(ends.from, start) : 0);

  let end = start;
  for (const span of spans) {
    line.spanStarts.push(line.polyline.length - 1);
    const startOffsetM = getLineLengthM(line);
    addInteriorPoints(graph, line, span, startOffsetM);
    end = interpolatePoint(graph, span.arc, span.endFraction);
    addPoint(line, end.lat, end.lon, end.elevationM, startOffsetM + getSpanLengthM(graph, span));
  }
  line.spanStarts.push(line.polyline.length - 1);

  if (ends) {
    addPoint(line, ends.to.lat, ends.to.lon, end.elevationM, getLineLengthM(line) + computeDistanceM(end, ends.to));
  }
  return line;
}

export function getLineLengthM({ offsetsM }: RouteLine): number {
  return offsetsM[offsetsM.length - 1];
}

export function getSpanLengthM(graph: StreetGraph, { arc, startFraction, endFraction }: ArcSpan): number {
  return (endFraction - startFraction) * getEdgeLengthM(graph, getEdge(arc));
}

function addPoint(line: RouteLine, lat: number, lon: number, elevationM: number, offsetM: number): void {
  if (line.polyline.length > 0 && offsetM - getLineLengthM(line) < MIN_POINT_SPACING_M) return;
  line.polyline.push([roundDegrees(lat), roundDegrees(lon)]);
  line.offsetsM.push(offsetM);
  line.elevationsM.push(elevationM);
}

function addInteriorPoints(graph: StreetGraph, line: RouteLine, span: ArcSpan, startOffsetM: number): void {
  const edge = getEdge(span.arc);
  const lengthM = getEdgeLengthM(graph, edge);
  const isForward = isForwardArc(span.arc);
  const firstPoint = graph.firstPoints[edge];
  const lastPoint = graph.firstPoints[edge + 1] - 1;
  for (let step = 1; step < lastPoint - firstPoint; step++) {
    const point = isForward ? firstPoint + step : lastPoint - step;
    const arcOffsetM = isForward ? graph.pointOffsetsM[point] : lengthM - graph.pointOffsetsM[point];
    if (arcOffsetM >= span.endFraction * lengthM) return;
    // A point before the span's start gets an offset behind the line's end, which addPoint ignores.
    const offsetM = startOffsetM + arcOffsetM - span.startFraction * lengthM;
    addPoint(line, graph.pointLats[point], graph.pointLons[point], graph.pointElevationsM[point], offsetM);
  }
}

function interpolatePoint(graph: StreetGraph, arc: number, fraction: number): Coordinate & { elevationM: number } {
  const { firstPoints, pointOffsetsM } = graph;
  const edge = getEdge(arc);
  const offsetM = (isForwardArc(arc) ? fraction : 1 - fraction) * getEdgeLengthM(graph, edge);
  let point = firstPoints[edge];
  while (pointOffsetsM[point + 1] < offsetM) point++;

  const ratio = (offsetM - pointOffsetsM[point]) / (pointOffsetsM[point + 1] - pointOffsetsM[point]);
  return {
    lat: interpolateValue(graph.pointLats, point, ratio),
    lon: interpolateValue(graph.pointLons, point, ratio),
    elevationM: interpolateValue(graph.pointElevationsM, point, ratio),
  };
}

export function interpolateValue(values: ArrayLike<number>, index: number, ratio: number): number {
  return values[index] + ratio * (values[index + 1] - values[index]);
}
