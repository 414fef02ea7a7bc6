import type { MultiPolygon, Position } from 'geojson';
import { z } from 'zod';
import { describePositionFault, UK_BOUNDS } from './position-fault.js';
import { RegionFileError } from './region-file-error.js';
import { readJsonFile } from './text-file.js';

const FILE_NAME = 'boundary.geojson';

const polygonSchema = z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

const featureSchema = z.object({ type: z.literal('Feature'), geometry: geometrySchema });

const boundarySchema = z.discriminatedUnion('type', [
  geometrySchema,
  featureSchema,
  z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema).min(1) }),
]);

/** Reads the coverage area. Several features form one area together. */
export async function readBoundary(directory: string): Promise<MultiPolygon> {
  const result = boundarySchema.safeParse(await readJsonFile(directory, FILE_NAME));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new RegionFileError(
      FILE_NAME,
      `expected a Polygon or MultiPolygon, bare or in a Feature or FeatureCollection (${path.join('.') || 'root'}: ${message})`,
    );
  }
  const coordinates = listGeometries(result.data)
    .flatMap((geometry) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((polygon) => polygon.map(normalizeRing));
  return { type: 'MultiPolygon', coordinates };
}

function listGeometries(geoJson: z.infer<typeof boundarySchema>) {
  if (geoJson.type === 'FeatureCollection') return geoJson.features.map(({ geometry }) => geometry);
  return [geoJson.type === 'Feature' ? geoJson.geometry : geoJson];
}

/** Validates the positions, drops altitudes and closes the ring. */
function normalizeRing(ring: Position[]): Position[] {
  const positions = ring.map(([lon, lat]) => {
    const fault = describePositionFault({ lat, lon }, UK_BOUNDS);
    if (fault) throw new RegionFileError(FILE_NAME, `position [${lon}, ${lat}] ${fault}`);
    return [lon, lat];
  });
  const [first, last] = [positions[0], positions[positions.length - 1]];
  return first[0] === last[0] && first[1] === last[1] ? positions : [...positions, first];
}
