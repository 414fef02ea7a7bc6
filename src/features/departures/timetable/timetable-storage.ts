import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import { z } from 'zod';

import type { CacheEntry, CacheStorage } from '@/shared/api/cached-resource';
import { defineStoredValue, type StoredValue } from '@/shared/storage/stored-value';

import type { RouteTimetable, Timetables } from '../types';

const FORMAT_VERSION = 1;
const ROUTE_KEY_PREFIX = 'cache:timetable-route:';
const ROUTE_BATCH_SIZE = 40;

type TimetableEntry = CacheEntry<Timetables>;

/** Names the one complete set of route values. Writing it is what switches the phone to a new timetable. */
const MANIFEST = defineStoredValue({
  key: 'cache:timetable',
  version: FORMAT_VERSION,
  schema: z.object({
    generation: z.string(),
    routeCount: z.int().min(0),
    calendar: z.object({ firstDate: z.iso.date(), origins: z.array(z.number()), services: z.array(z.string()) }),
    etag: z.string().optional(),
    updatedAtMs: z.number(),
  }),
});

type Manifest = Parameters<typeof MANIFEST.write>[0];

// The server validated each route and the version guards its format, so start-up does not pay to check every number.
const routeOutlineSchema = z.object({ id: z.string(), stops: z.instanceof(Array), patterns: z.instanceof(Array) });
const routeSchema = z.custom<RouteTimetable>((route) => routeOutlineSchema.safeParse(route).success);

function getRouteValue(generation: string, routeIndex: number): StoredValue<RouteTimetable> {
  return defineStoredValue({
    key: `${ROUTE_KEY_PREFIX}${generation}:${routeIndex}`,
    version: FORMAT_VERSION,
    schema: routeSchema,
  });
}

/** Maps `items` a batch at a time, and lets the app handle input and render between batches. */
async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += ROUTE_BATCH_SIZE) {
    if (startIndex > 0) await new Promise<void>((resolve) => setTimeout(() => resolve()));
    const batch = items.slice(startIndex, startIndex + ROUTE_BATCH_SIZE);
    results.push(...(await Promise.all(batch.map((item, offset) => mapItem(item, startIndex + offset)))));
  }
  return results;
}

async function readTimetables({ generation, routeCount, calendar }: Manifest): Promise<Timetables | undefined> {
  const routes = await mapInBatches(Array.from({ length: routeCount }), (_, index) =>
    getRouteValue(generation, index).read(),
  );
  return routes.every((route) => route !== undefined) ? { calendar, routes } : undefined;
}

async function removeOtherGenerations(generation: string | undefined): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const isObsolete = (key: string) =>
    key.startsWith(ROUTE_KEY_PREFIX) && !key.startsWith(`${ROUTE_KEY_PREFIX}${generation}:`);
  await AsyncStorage.multiRemove(keys.filter(isObsolete));
}

/** Stores the timetable as one value per route, because Android cannot read a value above about 2 MB. */
export function createTimetableStorage(): CacheStorage<Timetables> {
  /** Spares each revalidation from parsing or rewriting an unchanged timetable. */
  let loaded: { generation: string; data: Promise<Timetables | undefined> } | undefined;

  async function read(): Promise<TimetableEntry | undefined> {
    const manifest = await MANIFEST.read().catch(() => undefined);
    if (!manifest) return undefined;
    if (loaded?.generation !== manifest.generation) {
      loaded = { generation: manifest.generation, data: readTimetables(manifest).catch(() => undefined) };
    }
    const data = await loaded.data;
    return data && { data, etag: manifest.etag, updatedAtMs: manifest.updatedAtMs };
  }

  async function writeRoutes(data: Timetables): Promise<string> {
    // An interrupted download may have left values that would use up the space.
    await removeOtherGenerations(loaded?.generation ?? (await MANIFEST.read().catch(() => undefined))?.generation);
    const generation = uuid.v4();
    await mapInBatches(data.routes, (route, index) => getRouteValue(generation, index).write(route));
    return generation;
  }

  async function write({ data, etag, updatedAtMs }: TimetableEntry): Promise<void> {
    const generation = loaded && (await loaded.data) === data ? loaded.generation : await writeRoutes(data);
    await MANIFEST.write({ generation, routeCount: data.routes.length, calendar: data.calendar, etag, updatedAtMs });
    loaded = { generation, data: Promise.resolve(data) };
    await removeOtherGenerations(generation);
  }

  return { key: MANIFEST.key, read, write };
}
