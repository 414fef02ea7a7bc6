import { computeNearestFraction, getLonScale, METRES_PER_DEGREE, type Coordinate } from '../../geo/index.js';

/** The point of a shape where a stop is served. */
export interface ShapeMatch extends Coordinate {
  /** The point lies between shape points `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
  /** Distance from the stop. */
  offsetM: number;
}

/**
 * Matches `stops` to `shape` (lat, lon, lat, lon, ...) in order, minimising their total distance from it. Taking the
 * nearest point for each stop would pick the wrong pass on a route that uses a road twice.
 */
export function matchStopsToShape(stops: Coordinate[], shape: Float32Array): ShapeMatch[] {
  const segmentCount = shape.length / 2 - 1;
  // After each stop, `costs[s]` is the least total with that stop on segment `s` or before, and `choices[s]` is its segment.
  const costs = new Float64Array(segmentCount);
  const choicesByStop = stops.map((stop) => {
    const choices = new Int32Array(segmentCount);
    const lonScale = getLonScale(stop.lat);
    let bestCost = Infinity;
    let bestSegment = 0;
    for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
      const cost = costs[segmentIndex] + projectOntoSegment(stop, lonScale, shape, segmentIndex).offsetM;
      if (cost < bestCost) {
        bestCost = cost;
        bestSegment = segmentIndex;
      }
      costs[segmentIndex] = bestCost;
      choices[segmentIndex] = bestSegment;
    }
    return choices;
  });

  const matches: ShapeMatch[] = [];
  for (let index = stops.length - 1, segmentIndex = segmentCount - 1; index >= 0; index--) {
    segmentIndex = choicesByStop[index][segmentIndex];
    matches.push(projectOntoSegment(stops[index], getLonScale(stops[index].lat), shape, segmentIndex));
  }
  return matches.reverse();
}

function projectOntoSegment(stop: Coordinate, lonScale: number, shape: Float32Array, segmentIndex: number): ShapeMatch {
  const startLat = shape[2 * segmentIndex];
  const startLon = shape[2 * segmentIndex + 1];
  const segmentY = shape[2 * segmentIndex + 2] - startLat;
  const segmentX = (shape[2 * segmentIndex + 3] - startLon) * lonScale;
  const stopY = stop.lat - startLat;
  const stopX = (stop.lon - startLon) * lonScale;
  const fraction = computeNearestFraction(stopX, stopY, segmentX, segmentY);
  return {
    lat: startLat + fraction * segmentY,
    lon: startLon + (fraction * segmentX) / lonScale,
    segmentIndex,
    offsetM: Math.sqrt((stopX - fraction * segmentX) ** 2 + (stopY - fraction * segmentY) ** 2) * METRES_PER_DEGREE,
  };
}
