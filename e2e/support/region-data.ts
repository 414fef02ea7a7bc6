import type { Page } from '@playwright/test';

import type { Schema } from '@/shared/api/types';

import { fetchJson } from './live-data';

/** Returns the stop of `type` that the most routes serve. */
export async function findBusiestStop(page: Page, type: Schema<'Stop'>['type']) {
  const { stops } = await fetchJson<Schema<'StopList'>>(page.request, '/stops');
  const [stop] = stops
    .filter((candidate) => candidate.type === type)
    .sort((a, b) => b.routeIds.length - a.routeIds.length);
  if (!stop) throw new Error(`The region has no stop of type "${type}"`);
  return stop;
}

export async function fetchCarClub(page: Page): Promise<Schema<'CarClub'>> {
  return fetchJson(page.request, '/carclub');
}
