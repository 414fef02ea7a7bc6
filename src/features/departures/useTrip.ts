import { skipToken } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchTrip } from './api';
import { findScheduledTrip } from './timetable/scheduled-trip';
import { useTimetables } from './timetable/useTimetables';
import type { TripReference } from './types';
import { useLiveQuery } from './useLiveQuery';

/** One trip's stops and times, from the server or else from the cached timetable. The result fits `QueryView`. */
export function useTrip({ tripId, serviceDate }: Partial<TripReference> = {}) {
  const reference = useMemo(() => (tripId && serviceDate ? { tripId, serviceDate } : undefined), [tripId, serviceDate]);
  const query = useLiveQuery(['trip', reference], reference ? ({ signal }) => fetchTrip(reference, signal) : skipToken);
  const { data: timetables, updatedAtMs } = useTimetables();

  const needsFallback = query.fallbackReason !== undefined;
  const scheduledTrip = useMemo(
    () => (needsFallback && timetables && reference ? findScheduledTrip(timetables, reference) : undefined),
    [needsFallback, timetables, reference],
  );
  return { ...query, data: query.data ?? scheduledTrip, timetableUpdatedAtMs: updatedAtMs };
}
