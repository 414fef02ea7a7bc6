import { REGION_DATA_STALE_TIME_MS, useStops } from '@/features/stops';
import type { CachedResource } from '@/shared/api/cached-resource';
import { useCachedResource } from '@/shared/api/useCachedResource';

import type { Timetables } from '../types';
import { createTimetableStorage } from './timetable-storage';

const TIMETABLES_RESOURCE: CachedResource<Timetables> = {
  path: '/timetables',
  queryKey: ['cached-resource', 'timetables'],
  storage: createTimetableStorage(),
};

/** The whole region's timetable, kept on the phone. The result fits `QueryView`. */
export function useTimetables() {
  return useCachedResource(TIMETABLES_RESOURCE, { staleTimeMs: REGION_DATA_STALE_TIME_MS });
}

/** Mounted once at the root, so that a stop never opened before still works offline. */
export function useTimetableSync(): void {
  useStops();
  useTimetables();
}
