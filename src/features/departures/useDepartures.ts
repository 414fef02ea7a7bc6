import { useMemo } from 'react';

import type { Stop } from '@/features/stops';
import { MINUTE_MS } from '@/shared/time/london-time';

import { fetchDepartures } from './api';
import { GRACE_MS, hasDeparted } from './departure-display';
import { listScheduledDepartures } from './timetable/scheduled-departures';
import { useTimetables } from './timetable/useTimetables';
import { useLiveQuery } from './useLiveQuery';

/** Extra departures replace those that leave between two refreshes. */
const SPARE_DEPARTURE_COUNT = 4;

interface DepartureOptions {
  /** Per stop. */
  limit: number;
  /** A chosen time. Without it the board starts now. */
  startMs?: number;
}

/** The next departures by stop id, from the server or else from the cached timetable. The result fits `QueryView`. */
export function useDepartures(stops: readonly Stop[], { limit, startMs }: DepartureOptions) {
  const params = {
    stopId: stops.map((stop) => stop.id).sort(),
    limit: limit + SPARE_DEPARTURE_COUNT,
    startTime: startMs === undefined ? undefined : new Date(startMs).toISOString(),
  };
  const query = useLiveQuery(['departures', params], ({ signal }) => fetchDepartures(params, signal));
  const { data: timetables, updatedAtMs } = useTimetables();

  const needsFallback = query.fallbackReason !== undefined;
  const fallbackStartMs = startMs ?? Math.floor(query.nowMs / MINUTE_MS) * MINUTE_MS - GRACE_MS;
  const scheduledDepartures = useMemo(() => {
    if (!needsFallback || !timetables) return undefined;
    const window = { startMs: fallbackStartMs, limit: limit + SPARE_DEPARTURE_COUNT };
    return stops.flatMap((stop) => listScheduledDepartures(timetables, stop, window));
  }, [needsFallback, timetables, stops, fallbackStartMs, limit]);

  const departures = (query.data ?? scheduledDepartures)?.filter((departure) => !hasDeparted(departure, query.nowMs));
  const listStopDepartures = (stopId: string) =>
    departures?.filter((departure) => departure.stopId === stopId).slice(0, limit) ?? [];
  return {
    ...query,
    data: departures && new Map(stops.map((stop) => [stop.id, listStopDepartures(stop.id)])),
    timetableUpdatedAtMs: updatedAtMs,
  };
}
