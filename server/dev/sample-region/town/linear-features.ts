import { createAreaFeature, createLineFeature, createPointFeature, type Feature } from '../feature.js';
import { type Point, warpPoint } from '../geometry/point.js';
import { bufferPolyline, createSpline, offsetPolyline } from '../geometry/polyline.js';
import { BROOKS, HILLS, MAP_EXTENT, RIVER, RIVER_WIDTH_M } from '../skeleton/landscape.js';
import { RAILWAY, STATIONS } from '../skeleton/railway.js';

export const MAPPED_RAILWAY = RAILWAY.filter(
  ([x, y]) => Math.abs(x) < MAP_EXTENT.halfWidthM && Math.abs(y) < MAP_EXTENT.halfHeightM,
);

/** Returns the river, brooks, hilltops, railway and stations. */
export function createLinearFeatures(): Feature[] {
  return [
    createAreaFeature(
      bufferPolyline(RIVER, RIVER_WIDTH_M / 2).map((point) => warpPoint(point, 4, 170)),
      { natural: 'water', water: 'river' },
    ),
    createLineFeature(RIVER, { waterway: 'river', name: 'River Wren' }),
    ...BROOKS.map(({ name, points }) => createLineFeature(addMeanders(points), { waterway: 'stream', name })),
    ...HILLS.map(({ name, point }) => createPointFeature(point, { natural: 'peak', name })),
    ...[2, -2].map((leftM) =>
      createLineFeature(offsetPolyline(MAPPED_RAILWAY, leftM), { railway: 'rail', usage: 'main' }),
    ),
    ...STATIONS.filter(({ isInRegion }) => isInRegion).flatMap(({ name, code, point, trackIndex }) => {
      const track = RAILWAY.slice(trackIndex - 3, trackIndex + 4);
      return [
        createPointFeature(point, { railway: 'station', name, 'ref:crs': code }),
        ...[9, -9].map((leftM) =>
          createAreaFeature(bufferPolyline(offsetPolyline(track, leftM), 3), { railway: 'platform', building: 'roof' }),
        ),
      ];
    }),
  ];
}

function addMeanders(controlPoints: Point[]): Point[] {
  const course = createSpline(controlPoints, 25).slice(0, -1);
  return [...course.map((point) => warpPoint(warpPoint(point, 45, 700), 12, 170)), ...controlPoints.slice(-1)];
}
