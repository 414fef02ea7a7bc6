import { useMemo, useState } from 'react';

import { getDayIndex, GRACE_MS, type RouteTimetable, type TimetableCalendar } from '@/features/departures';
import { useStops } from '@/features/stops';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { getLondonDate, MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';

import { getCalendarDayType, listRouteDays, type DayType } from '../grid/day-types';
import { listNextTrips } from '../grid/next-trip';
import { buildRouteGrid } from '../grid/route-grid';

const DAY_COUNT = DOMAIN_RULES.journey.maxFutureDays + 1;

/** The grid of the chosen direction and day type. Until the traveller chooses, they are those of the next trip. */
export function useRouteGrid(calendar: TimetableCalendar, route: RouteTimetable, stopId: string | undefined) {
  const nowMs = useNow(MINUTE_MS);
  const catalogue = useStops().data;
  const [chosenDirectionIndex, setDirectionIndex] = useState<number>();
  const [chosenDayType, setDayType] = useState<DayType>();

  const selectedStopIds = useMemo(
    () => new Set(stopId === undefined ? [] : (catalogue?.stopsById.get(stopId)?.boardingStopIds ?? [stopId])),
    [catalogue, stopId],
  );
  const nextTrips = useMemo(() => {
    // A long-distance trip is still "next" until it has reached the region.
    const localStopIds = new Set(
      catalogue?.stops.flatMap((stop) => stop.boardingStopIds) ?? route.stops.map((stop) => stop.id),
    );
    return [selectedStopIds, localStopIds].flatMap((stopIds) =>
      listNextTrips(calendar, route, { startMs: nowMs - GRACE_MS, stopIds }),
    );
  }, [calendar, route, catalogue, selectedStopIds, nowMs]);

  const directionIndex = chosenDirectionIndex ?? nextTrips[0]?.directionIndex ?? 0;
  const nextTrip = nextTrips.find((trip) => trip.directionIndex === directionIndex);

  // The period starts yesterday while a trip of that service date is still to leave, and later for a dormant route.
  const todayIndex = getDayIndex(calendar, getLondonDate(nowMs));
  const nextDayIndex = nextTrip?.dayIndex ?? todayIndex;
  const firstDayIndex = nextDayIndex >= todayIndex + DAY_COUNT ? nextDayIndex : Math.min(todayIndex, nextDayIndex);
  const days = useMemo(
    () => listRouteDays(calendar, route, firstDayIndex, DAY_COUNT),
    [calendar, route, firstDayIndex],
  );

  const nextDayType = days.find((day) => day.dayIndex === nextDayIndex)?.dayType;
  const dayType = chosenDayType ?? nextDayType ?? getCalendarDayType(getLondonDate(nowMs));
  const grid = useMemo(
    () => buildRouteGrid(route, directionIndex, dayType, days),
    [route, directionIndex, dayType, days],
  );
  const nextColumnIndex =
    dayType === nextDayType
      ? grid.columns.findIndex(({ trips }) => trips.some(({ id }) => id === nextTrip?.tripId))
      : -1;

  return {
    grid,
    directionIndex,
    dayType,
    nextDayType,
    nextColumnIndex,
    nextTrip,
    nowMs,
    selectedStopIds,
    setDayType,
    switchDirection: () => setDirectionIndex((directionIndex + 1) % route.directions.length),
  };
}

export type RouteGridModel = ReturnType<typeof useRouteGrid>;
