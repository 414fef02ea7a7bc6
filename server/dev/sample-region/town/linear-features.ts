import { createAreaFeature, createLineFeature, createPointFeature, type Feature, type Tags } from '../feature.js';
import { type Point, sampleNoise, warpPoint } from '../geometry/point.js';
import { createCircle } from '../geometry/polygon.js';
import { bufferPolyline, createSpline, offsetPolyline } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { BROOKS, HILLS, RIVER, RIVER_MAX_WIDTH_M } from '../skeleton/landscape.js';
import { MAPPED_RAILWAY, RAILWAY, type Station, STATIONS } from '../skeleton/railway.js';
import { BYPASS, PATHS, ROUNDABOUTS } from '../skeleton/roads.js';

const TRACK_SPACING_M = 4.5;

/** Returns the water, the railway and the strips of green beside them. */
export function createLinearFeatures(random: Random): Feature[] {
  const brooks = BROOKS.map(({ name, points }) => createLineFeature(addMeanders(points), { waterway: 'stream', name }));
  return [
    createAreaFeature(
      bufferPolyline(RIVER, (point) => RIVER_MAX_WIDTH_M * (0.95 + 0.1 * sampleNoise(point, 400))),
      { landuse: 'grass' },
    ),
    ...createBelts(RIVER, 62, { natural: 'wood' }, random).filter(() => random.getBoolean(0.5)),
    ...createBelts(MAPPED_RAILWAY, 22, { natural: 'scrub' }, random),
    ...createBelts(createSpline(BYPASS.points, 25), 52, { natural: 'wood' }, random),
    ...brooks.flatMap((brook) => createBelts(brook.points, 48, { natural: 'wood' }, random)),
    ...PATHS.filter(({ tags }) => tags.highway === 'cycleway').map(({ points }) =>
      createAreaFeature(
        bufferPolyline(createSpline(points, 25), (point) => 10 + 3 * sampleNoise(point, 300)),
        { landuse: 'grass' },
      ),
    ),
    ...ROUNDABOUTS.map(({ point, radiusM }) =>
      createAreaFeature(createCircle(point, radiusM - 6, 16), { landuse: 'grass' }),
    ),
    ...HILLS.map(({ name, point }) => createPointFeature(point, { natural: 'peak', name })),
    ...brooks,
    createAreaFeature(bufferPolyline(RIVER, getRiverHalfWidthM), { natural: 'water', water: 'river' }),
    createLineFeature(RIVER, { waterway: 'river', name: 'River Wren' }),
    ...[0.5, -0.5].map((position) =>
      createLineFeature(offsetPolyline(MAPPED_RAILWAY, position * TRACK_SPACING_M), { railway: 'rail', usage: 'main' }),
    ),
    ...STATIONS.filter(({ isInRegion }) => isInRegion).flatMap(createStationFeatures),
  ];
}

function getRiverHalfWidthM(point: Point): number {
  return (RIVER_MAX_WIDTH_M / 2) * (0.7 + 0.22 * sampleNoise(point, 1700) + 0.08 * sampleNoise(point, 210));
}

function addMeanders(controlPoints: Point[]): Point[] {
  const course = createSpline(controlPoints, 25).slice(0, -1);
  return [...course.map((point) => warpPoint(warpPoint(point, 45, 700), 12, 170)), ...controlPoints.slice(-1)];
}

/** Returns broken strips along `points` that taper at their ends. */
function createBelts(points: readonly Point[], maxHalfWidthM: number, tags: Tags, random: Random): Feature[] {
  const belts: Feature[] = [];
  for (let start = 0; start < points.length - 6;) {
    const stretch = points.slice(start, start + Math.floor(random.getNumber(8, 36)));
    const outline = bufferPolyline(stretch, (point, index) => {
      const taper = Math.min(1, (1 + Math.min(index, stretch.length - 1 - index)) / 3);
      return maxHalfWidthM * taper * (0.72 + 0.28 * sampleNoise(point, 260));
    });
    belts.push(createAreaFeature(outline, tags));
    start += stretch.length + Math.floor(random.getNumber(3, 26));
  }
  return belts;
}

function createStationFeatures({ name, code, point, trackIndex, sidingCount = 0 }: Station): Feature[] {
  const platformTrack = RAILWAY.slice(trackIndex - 3, trackIndex + 4);
  const platforms = [8, -8].map((leftM) => bufferPolyline(offsetPolyline(platformTrack, leftM), () => 3.5));
  // Sidings fan out beyond the platforms, each shorter than the last.
  const sidings = Array.from({ length: sidingCount }, (_, sidingIndex) =>
    offsetPolyline(
      RAILWAY.slice(trackIndex + 5, trackIndex + 24 - sidingIndex),
      (_point, index) => TRACK_SPACING_M * (0.5 + Math.min(sidingIndex + 1, index)),
    ),
  );
  return [
    createPointFeature(point, { railway: 'station', name, 'ref:crs': code }),
    ...platforms.map((outline) => createAreaFeature(outline, { railway: 'platform', building: 'roof' })),
    ...sidings.map((points) => createLineFeature(points, { railway: 'rail', service: 'siding' })),
  ];
}
