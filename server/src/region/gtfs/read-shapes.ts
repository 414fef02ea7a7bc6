import { getOrInsert } from '../../collections/maps.js';
import { cacheLastResult } from './cache-last-result.js';
import type { GtfsFeed } from './gtfs-feed.js';

const COLUMNS = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];

/** Returns each shape of two or more points as lat, lon, lat, lon, ... by `shape_id`. */
export async function readShapes(feed: GtfsFeed): Promise<Map<string, Float32Array>> {
  const columnsByShapeId = new Map<string, { sequences: number[]; lats: number[]; lons: number[] }>();
  const getColumns = cacheLastResult((shapeId) =>
    getOrInsert(columnsByShapeId, shapeId, () => ({ sequences: [], lats: [], lons: [] })),
  );
  await feed.readRows('shapes.txt', COLUMNS, (row) => {
    const columns = getColumns(row.getRequiredText('shape_id'));
    const { lat, lon } = row.getCoordinate('shape_pt_lat', 'shape_pt_lon');
    columns.sequences.push(row.getInteger('shape_pt_sequence'));
    columns.lats.push(lat);
    columns.lons.push(lon);
  });

  const shapes = new Map<string, Float32Array>();
  for (const [shapeId, { sequences, lats, lons }] of columnsByShapeId) {
    if (sequences.length < 2) continue;
    const shape = new Float32Array(sequences.length * 2);
    const rowIndexes = [...sequences.keys()].sort((first, second) => sequences[first] - sequences[second]);
    rowIndexes.forEach((rowIndex, pointIndex) => {
      shape[pointIndex * 2] = lats[rowIndex];
      shape[pointIndex * 2 + 1] = lons[rowIndex];
    });
    shapes.set(shapeId, shape);
  }
  return shapes;
}
