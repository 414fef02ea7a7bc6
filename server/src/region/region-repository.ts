import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { constants, gunzip, gzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { publishNotification } from '../database/notifications.js';
import { REGION_FORMAT_VERSION, type RegionData, type RegionVersion } from './region.js';

/** Each chunk is a round trip to the thread pool, and zlib's default of 16 kB makes a load much slower. */
const GUNZIP_CHUNK_BYTES = 1024 * 1024;

/** Replaces the stored region and notifies every server, all or nothing. */
export async function saveRegion(database: Database, data: RegionData, regionVersion: RegionVersion): Promise<void> {
  const parts = await Promise.all(
    Object.entries(data).map(async ([name, value]) => ({
      name,
      content: await promisify(gzip)(serialize(value), { level: constants.Z_BEST_SPEED }),
    })),
  );
  await database.transaction().execute(async (transaction) => {
    // Queues concurrent imports without blocking readers.
    await sql`lock table region_imports in exclusive mode`.execute(transaction);
    await transaction.deleteFrom('regionImports').execute();
    await transaction.deleteFrom('regionParts').execute();
    await transaction.insertInto('regionParts').values(parts).execute();
    await transaction
      .insertInto('regionImports')
      .values({ ...regionVersion, formatVersion: REGION_FORMAT_VERSION })
      .execute();
    await publishNotification(transaction, 'region');
  });
}

export function findRegionImport(database: Database) {
  return database.selectFrom('regionImports').selectAll().executeTakeFirst();
}

/** Returns undefined unless `version` is the stored import. */
export async function loadRegionData(database: Database, version: string): Promise<RegionData | undefined> {
  // One statement sees one snapshot, so the parts cannot come from two imports.
  const parts = await database
    .selectFrom(['regionParts', 'regionImports'])
    .select(['name', 'content'])
    .where('version', '=', version)
    .execute();
  if (parts.length === 0) return undefined;

  // Decoding part by part lets requests run in between.
  const data: Record<string, unknown> = {};
  for (const { name, content } of parts) {
    data[name] = deserialize(await promisify(gunzip)(content, { chunkSize: GUNZIP_CHUNK_BYTES }));
  }
  return data as RegionData;
}
