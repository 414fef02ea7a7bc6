import path from 'node:path';
import { readTimetable } from '../../../src/region/gtfs/read-timetable.js';
import { getArrivalTime, getDepartureTime, type Timetable, type Trip } from '../../../src/routing/transit/timetable.js';
import { createZip, FEED_FILES, writeDirectory, type Files } from '../../support/region-directory.js';

export async function readArchives(archives: Record<string, Buffer>) {
  const directory = await writeDirectory(archives);
  const { findings, ...result } = await readTimetable(Object.keys(archives).map((name) => path.join(directory, name)));
  return { ...result, findings: findings.toArray() };
}

/** Reads the default feed with some of its files replaced. */
export async function readFeed(files: Files = {}) {
  return readArchives({ 'bus.zip': await createZip({ ...FEED_FILES, ...files }) });
}

/**
 * Adds bus trips to the default feed. Calls are written as `A 08:00, B, C 08:10/08:12`: a stop id, then no time,
 * one time, or an arrival and a departure.
 */
export function addTrips(...trips: { id: string; calls: string; serviceId?: string }[]): Files {
  const tripRows = trips.map(({ id, serviceId = 'DAILY' }) => `R5,${serviceId},${id},,\n`);
  const stopTimeRows = trips.flatMap(({ id, calls }) =>
    calls.split(', ').map((call, index) => {
      const [stopId, times = ''] = call.split(' ');
      const [arrival, departure = arrival] = times.split('/').map((time) => time && `${time}:00`);
      return `${id},${arrival},${departure},${stopId},${index + 1}\n`;
    }),
  );
  return {
    'trips.txt': FEED_FILES['trips.txt'] + tripRows.join(''),
    'stop_times.txt': FEED_FILES['stop_times.txt'] + stopTimeRows.join(''),
  };
}

export function findTrip(timetable: Timetable, gtfsId: string) {
  return timetable.trips.find((trip) => trip.gtfsId === gtfsId);
}

/** The inverse of the notation of `addTrips`. */
export function formatCalls(timetable: Timetable, trip: Trip | undefined) {
  const formatTime = (seconds: number) =>
    [seconds / 3600, (seconds / 60) % 60].map((value) => String(Math.floor(value)).padStart(2, '0')).join(':');
  return (
    trip &&
    timetable.patterns[trip.patternIndex].stopIndexes
      .map((stopIndex, position) => {
        const times = new Set([getArrivalTime(timetable, trip, position), getDepartureTime(timetable, trip, position)]);
        return `${timetable.stops[stopIndex].id} ${[...times].map(formatTime).join('/')}`;
      })
      .join(', ')
  );
}
