import { promisify } from 'node:util';
import { serialize } from 'node:v8';
import { constants, gunzip, gzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { publishNotification } from '../database/notifications.js';
import { deserializePart } from './deserialize-part.js';
import { REGION_FORMAT_VERSION, type RegionData, type RegionVersion } from './region.js';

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

/** Returns undefined if another import replaces `version` before it is fully loaded. */
export async function loadRegionData(database: Database, version: string): Promise<RegionData | undefined> {
  const parts = await database.selectFrom('regionParts').select('name').execute();
  const data: Record<string, unknown> = {};
  // Loading part by part bounds the temporary memory, and lets requests run in between.
  for (const { name } of parts) {
    const part = await database
      .selectFrom(['regionParts', 'regionImports'])
      .select('content')
      .where('name', '=', name)
      .where('version', '=', version)
      .executeTakeFirst();
    if (!part) return undefined;
    data[name] = await decodePart(part.content);
  }
  return data as RegionData;
}

async function decodePart(content: Buffer): Promise<unknown> {
  // gzip ends with the expanded size. One chunk of that size avoids a copy, and a thread pool round trip for each 16 kB.
  const expandedBytes = content.readUInt32LE(content.length - 4);
  return deserializePart(await promisify(gunzip)(content, { chunkSize: expandedBytes + constants.Z_MIN_CHUNK }));
}
