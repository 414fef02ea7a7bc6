import { projectToNationalGrid } from '../../../src/region/elevation/elevation-model.js';
import { measureDistance, movePoint, type Point, warpPoint } from '../geometry/point.js';
import { convertToCoordinate } from '../geometry/projection.js';
import { HILLS, MAP_EXTENT, RIVER } from '../skeleton/landscape.js';

const CELL_SIZE_M = 50;
const HALF_SIDE_M = MAP_EXTENT.halfWidthM + 200;
const CELL_COUNT = (2 * HALF_SIDE_M) / CELL_SIZE_M;
const RIVER_LEVEL_M = 62;
const PLATEAU_HEIGHT_M = 24;
const VALLEY_HALF_WIDTH_M = 900;
const VALLEY_FLOOR = RIVER.filter((_, index) => index % 8 === 0);

/** Returns the terrain as one ASCII grid in British National Grid, the format of OS Terrain 50. */
export function formatElevationGrid(): string {
  // Across one borough, the National Grid differs from local metres only by a shift and a rotation.
  const origin = projectToNationalGrid(convertToCoordinate([0, 0]));
  const dueEast = projectToNationalGrid(convertToCoordinate([HALF_SIDE_M, 0]));
  const gridRotation = -Math.atan2(dueEast.northing - origin.northing, dueEast.easting - origin.easting);
  const west = Math.round(origin.easting / CELL_SIZE_M) * CELL_SIZE_M - HALF_SIDE_M;
  const south = Math.round(origin.northing / CELL_SIZE_M) * CELL_SIZE_M - HALF_SIDE_M;

  const rows = Array.from({ length: CELL_COUNT }, (_, row) =>
    Array.from({ length: CELL_COUNT }, (_, column) => {
      const eastM = west + (column + 0.5) * CELL_SIZE_M - origin.easting;
      const northM = south + (CELL_COUNT - row - 0.5) * CELL_SIZE_M - origin.northing;
      return computeElevationM(movePoint([0, 0], gridRotation, eastM, northM)).toFixed(1);
    }).join(' '),
  );
  const header = { ncols: CELL_COUNT, nrows: CELL_COUNT, xllcorner: west, yllcorner: south, cellsize: CELL_SIZE_M };
  return [...Object.entries(header).map((entry) => entry.join(' ')), ...rows, ''].join('\n');
}

function computeElevationM(point: Point): number {
  let riverDistanceM = Infinity;
  for (const riverPoint of VALLEY_FLOOR) riverDistanceM = Math.min(riverDistanceM, measureDistance(point, riverPoint));
  const warpedPoint = warpPoint(point, 160, 1500);
  let uplandM = PLATEAU_HEIGHT_M;
  for (const hill of HILLS)
    uplandM += hill.heightM * Math.exp(-((measureDistance(warpedPoint, hill.point) / hill.radiusM) ** 2));
  return RIVER_LEVEL_M + uplandM * (1 - Math.exp(-((riverDistanceM / VALLEY_HALF_WIDTH_M) ** 2)));
}
