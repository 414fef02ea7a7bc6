import { DateTime } from 'luxon';
import {
  createPage,
  findPageJourneys,
  getFirstPageBoundary,
  type PageBoundary,
} from '../../../src/routing/transit/journey-pages.js';
import type { Journey } from '../../../src/routing/transit/journey.js';
import { NO_LIVE_UPDATES, type LiveUpdates } from '../../../src/routing/transit/live-updates.js';
import type { Footpaths } from '../../../src/routing/transit/routing-rules.js';
import type { Timetable } from '../../../src/routing/transit/timetable.js';
import { TransitRouter, type TransitQuery } from '../../../src/routing/transit/transit-router.js';
import { getStopIndex } from './text-timetable.js';

/** A stop, or the distances in metres to several stops. */
type TextPoint = string | Record<string, number>;
type TextFootpath = [from: string, to: string, distanceM: number];

export interface TextQuery {
  from: TextPoint;
  to: TextPoint;
  /** `08:00` on `DEFAULT_DATE`, or `2027-01-16 08:00`. */
  departAt?: string;
  arriveBy?: string;
  footpaths?: TextFootpath[];
  stepFreeFootpaths?: TextFootpath[];
  isStepFree?: boolean;
  /** The default of 1 m/s makes 60 m a minute. */
  walkingSpeedMps?: number;
  liveUpdates?: LiveUpdates;
  boundary?: PageBoundary;
}

/** A Tuesday. */
export const DEFAULT_DATE = '2027-01-12';
const ZONE = 'Europe/London';

export function buildFootpaths(timetable: Timetable, textFootpaths: TextFootpath[] = []): Footpaths {
  const footpaths: Footpaths = timetable.stops.map(() => []);
  for (const [fromId, toId, distanceM] of textFootpaths) {
    const [from, to] = [fromId, toId].map((stopId) => getStopIndex(timetable, stopId));
    footpaths[from].push({ stopIndex: to, distanceM });
    footpaths[to].push({ stopIndex: from, distanceM });
  }
  return footpaths;
}

export function buildQuery(timetable: Timetable, text: TextQuery): TransitQuery {
  const listWalks = (point: TextPoint) =>
    Object.entries(typeof point === 'string' ? { [point]: 0 } : point).map(([stopId, distanceM]) => ({
      stopIndex: getStopIndex(timetable, stopId),
      distanceM,
    }));
  const time = (text.departAt ?? text.arriveBy)!;
  return {
    accessWalks: listWalks(text.from),
    egressWalks: listWalks(text.to),
    direction: text.departAt ? 'forward' : 'backward',
    time: DateTime.fromSQL(time.includes(' ') ? time : `${DEFAULT_DATE} ${time}`, { zone: ZONE }).toSeconds(),
    mobility: { walkingSpeedMps: text.walkingSpeedMps ?? 1, isStepFree: text.isStepFree ?? false },
    liveUpdates: text.liveUpdates ?? NO_LIVE_UPDATES,
  };
}

export function planPage(timetable: Timetable, text: TextQuery) {
  const walk = buildFootpaths(timetable, text.footpaths);
  const router = new TransitRouter(timetable, { walk, stepFree: buildFootpaths(timetable, text.stepFreeFootpaths) });
  const query = buildQuery(timetable, text);
  const boundary = text.boundary ?? getFirstPageBoundary(query);
  return createPage(query, boundary, findPageJourneys(router, query, { boundary, journeyCount: 6, minTime: 0 }), 6);
}

/** Returns a page of journeys as text. A journey on another day than the query's starts with its weekday. */
export function planJourneys(timetable: Timetable, text: TextQuery): string[] {
  const { time } = buildQuery(timetable, text);
  return planPage(timetable, text).journeys.map((journey) => {
    const weekday = formatTime(journey.departureTime, 'ccc');
    return `${weekday === formatTime(time, 'ccc') ? '' : `${weekday}: `}${formatJourney(timetable, journey)}`;
  });
}

export function formatTime(epochSeconds: number, format = 'HH:mm'): string {
  return DateTime.fromSeconds(epochSeconds, { zone: ZONE, locale: 'en-GB' }).toFormat(format);
}

function formatJourney({ stops, routes, patterns, trips }: Timetable, { legs }: Journey): string {
  const formatLeg = (leg: Journey['legs'][number]) => {
    if (leg.kind === 'walk') return `walk ${leg.distanceM} m`;
    const { mode, number } = routes[patterns[trips[leg.tripIndex].patternIndex].routeIndex];
    const from = `${stops[leg.fromStopIndex].id} ${formatTime(leg.departureTime)}`;
    const to = `${stops[leg.toStopIndex].id} ${formatTime(leg.arrivalTime)}`;
    return `${leg.staysAboard ? 'stay aboard ' : ''}${from} > ${mode} ${number} > ${to}`;
  };
  return legs.map(formatLeg).join(', ');
}
