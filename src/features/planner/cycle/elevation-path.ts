import type { Schema } from '@/shared/api/types';

/** The chart spans at least this much height, so that a flat ride looks flat. */
const MIN_ELEVATION_SPAN_M = 30;
const TOP_MARGIN = 4;
const BOTTOM_MARGIN = 12;

/** SVG path data for the profile in a `width` by `height` box. Requires at least two points. */
export function buildElevationPath(points: Schema<'ElevationPoint'>[], width: number, height: number) {
  const elevations = points.map((point) => point.elevationM);
  const [minElevationM, maxElevationM] = [Math.min(...elevations), Math.max(...elevations)];
  const spanM = Math.max(maxElevationM - minElevationM, MIN_ELEVATION_SPAN_M);
  const totalDistanceM = points.at(-1)?.distanceM || 1;

  const vertices = points.map(({ distanceM, elevationM }) => {
    const x = (distanceM / totalDistanceM) * width;
    const y = height - BOTTOM_MARGIN - ((elevationM - minElevationM) / spanM) * (height - TOP_MARGIN - BOTTOM_MARGIN);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const line = `M${vertices.join('L')}`;
  return {
    line,
    area: `${line}V${height}H0Z`,
    minElevationM: Math.round(minElevationM),
    maxElevationM: Math.round(maxElevationM),
  };
}
