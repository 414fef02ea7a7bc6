import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Traveller } from './accounts.js';
import type { TestServer } from './server.js';

export function buildReportRequest(server: TestServer, overrides = {}) {
  return {
    id: randomUUID(),
    stopId: server.context.regionStore.getRegion().stops[0].id,
    category: 'shelter',
    description: 'The side panel is smashed.',
    ...overrides,
  };
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function uploadPhotos(traveller: Traveller, reportId: string, photos: Buffer[]) {
  const request = traveller.post(`/reports/${reportId}/photos`);
  for (const photo of photos) request.attach('photos', photo, { filename: 'photo.jpg', contentType: 'image/jpeg' });
  return request;
}

/** Sends a report and one photo, as the app does. */
export async function submitReport(server: TestServer, traveller: Traveller, overrides = {}) {
  const request = buildReportRequest(server, overrides);
  await traveller.post('/reports', request).expect(201);
  const { body } = await uploadPhotos(traveller, request.id, [await createImage().jpeg().toBuffer()]).expect(201);
  return { ...request, photoUrls: body.photoUrls as string[] };
}
