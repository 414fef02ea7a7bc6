import { createRequire } from 'node:module';
import path from 'node:path';

import { expect, type APIRequestContext } from '@playwright/test';

import type { Schema } from '@/shared/api/types';

import { API_URL } from './environment';

/** The key that the development server accepts. */
const API_KEY = 'development-api-key';

// The GTFS-Realtime encoder is a dependency of the server, not of the app.
const { FeedMessage } = createRequire(path.resolve('server/package.json'))('gtfs-realtime-bindings').transit_realtime;

/** Pushes a delay for one departure's trip through the real ingest route. */
export async function pushDelay(
  request: APIRequestContext,
  { tripId, serviceDate }: Schema<'Departure'>,
  delay: number,
) {
  const trip = { tripId: tripId.slice(tripId.indexOf(':') + 1), startDate: serviceDate.replaceAll('-', '') };
  const message = { header: { gtfsRealtimeVersion: '2.0' }, entity: [{ id: '1', tripUpdate: { trip, delay } }] };
  const response = await request.put(`${API_URL}/ingest/trip-updates`, {
    headers: { Authorization: `Bearer ${API_KEY}` },
    data: Buffer.from(FeedMessage.encode(message).finish()),
  });
  expect(await response.json()).toMatchObject({ matchedTripCount: 1 });
}

export async function fetchJson<Body>(request: APIRequestContext, url: string): Promise<Body> {
  return (await request.get(`${API_URL}${url}`, { failOnStatusCode: true })).json();
}
