import { getLineLengthM, interpolateValue, type RouteLine } from './route-line.js';

export interface ElevationPoint {
  distanceM: number;
  elevationM: number;
}

export interface ElevationSummary {
  climbM: number;
  elevationProfile: ElevationPoint[];
}

const SAMPLE_SPACING_M = 25;
/** A road cuts through the bumps of a 50 m terrain grid, so samples are averaged over 175 m. */
const SMOOTHING_RADIUS_SAMPLES = 3;
/** A smaller rise or dip is within the grid's error. */
const MIN_CHANGE_M = 2.5;
const MAX_CHART_POINTS = 80;

/** Undefined if the elevation of any part of the line is unknown. */
export function summarizeElevation(line: RouteLine): ElevationSummary | undefined {
  if (line.elevationsM.some(Number.isNaN) || line.polyline.length < 2) return undefined;

  const lengthM = getLineLengthM(line);
  const intervalCount = Math.ceil(lengthM / SAMPLE_SPACING_M);
  const elevationsM = smoothSamples(sampleElevations(line, intervalCount));

  const chartIntervalCount = Math.min(intervalCount, MAX_CHART_POINTS - 1);
  const elevationProfile: ElevationPoint[] = [];
  for (let chartIndex = 0; chartIndex <= chartIntervalCount; chartIndex++) {
    const sampleIndex = Math.round((chartIndex * intervalCount) / chartIntervalCount);
    elevationProfile.push({
      distanceM: Math.round((sampleIndex * lengthM) / intervalCount),
      elevationM: Math.round(elevationsM[sampleIndex] * 10) / 10,
    });
  }
  return { climbM: Math.round(computeClimbM(elevationsM)), elevationProfile };
}

function sampleElevations(line: RouteLine, intervalCount: number): number[] {
  const { offsetsM, elevationsM } = line;
  const samples = [];
  let point = 0;
  for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex++) {
    const offsetM = (sampleIndex * getLineLengthM(line)) / intervalCount;
    while (point < offsetsM.length - 2 && offsetsM[point + 1] < offsetM) point++;
    const ratio = (offsetM - offsetsM[point]) / (offsetsM[point + 1] - offsetsM[point]);
    samples.push(interpolateValue(elevationsM, point, ratio));
  }
  return samples;
}

/** A moving average whose window narrows at the ends, so that a steady slope keeps its height. */
function smoothSamples(samples: number[]): number[] {
  return samples.map((_, index) => {
    const radius = Math.min(SMOOTHING_RADIUS_SAMPLES, index, samples.length - 1 - index);
    let total = 0;
    for (let neighbour = index - radius; neighbour <= index + radius; neighbour++) total += samples[neighbour];
    return total / (2 * radius + 1);
  });
}

/** Sums the rises between alternating low and high points that differ by `MIN_CHANGE_M` or more. */
function computeClimbM(elevationsM: number[]): number {
  let climbM = 0;
  let extremeM = elevationsM[0];
  let isClimbing = false;
  for (const elevationM of elevationsM) {
    const changeM = elevationM - extremeM;
    if (changeM >= (isClimbing ? 0 : MIN_CHANGE_M)) {
      climbM += changeM;
      extremeM = elevationM;
      isClimbing = true;
    } else if (changeM <= (isClimbing ? -MIN_CHANGE_M : 0)) {
      extremeM = elevationM;
      isClimbing = false;
    }
  }
  return climbM;
}
