import path from 'node:path';
import { readTimetable } from '../../../src/region/gtfs/read-timetable.js';
import { createZip, writeDirectory, type Files } from '../../support/region-directory.js';

export interface FixtureTrip {
  id: string;
  /** Such as `A 08:00, B 08:10 pickup=1, C 08:20 dropOff=1`. */
  calls: string;
  service?: 'daily' | 'weekday' | 'friday' | 'sunday' | 'autumn';
  route?: string;
  directionId?: number;
}

// Monday 2027-05-03 is a bank holiday with Sunday times.
const CALENDAR_FILES = {
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
daily,1,1,1,1,1,1,1,20270101,20271231
weekday,1,1,1,1,1,0,0,20270101,20271231
friday,0,0,0,0,1,0,0,20270101,20271231
sunday,0,0,0,0,0,0,1,20270101,20271231
autumn,1,1,1,1,1,0,0,20270901,20271217`,
  'calendar_dates.txt': 'service_id,date,exception_type\nweekday,20270503,2\nsunday,20270503,1',
};

function formatStopTimeRows({ id, calls }: FixtureTrip) {
  return calls.split(', ').map((call, index) => {
    const [stopId, time] = call.split(' ');
    const gtfsTime = time.length === 5 ? `${time}:00` : time;
    const flags = [/pickup=(\d)/, /dropOff=(\d)/].map((pattern) => pattern.exec(call)?.[1] ?? '');
    return [id, gtfsTime, gtfsTime, stopId, index + 1, ...flags].join();
  });
}

function buildGtfsFiles(trips: FixtureTrip[]): Record<string, string> {
  const stopRows = [...'ABCDEFGHIJKL'].map((id, index) => `${id},Stop ${id},${52 + index / 500},-1`);
  const tripRows = trips.map(({ id, route = '5', service = 'daily', directionId = 0 }) =>
    [route, service, id, directionId].join(),
  );
  return {
    ...CALENDAR_FILES,
    'agency.txt':
      'agency_id,agency_name,agency_url,agency_timezone\n1,Borough Buses,https://buses.example,Europe/London',
    'routes.txt': 'route_id,agency_id,route_short_name,route_type\n5,1,5,3\n9,1,9,3',
    'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...stopRows].join('\n'),
    'trips.txt': ['route_id,service_id,trip_id,direction_id', ...tripRows].join('\n'),
    'stop_times.txt': [
      'trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type',
      ...trips.flatMap(formatStopTimeRows),
    ].join('\n'),
  };
}

/** Reads feeds of the given trips with the real GTFS reader. The keys are the feeds' names. */
export async function readFeeds(tripsByFeed: Record<string, FixtureTrip[]>, extraFiles: Record<string, string> = {}) {
  const zipFiles: Files = {};
  for (const [feed, trips] of Object.entries(tripsByFeed)) {
    zipFiles[`${feed}.zip`] = await createZip({ ...buildGtfsFiles(trips), ...extraFiles });
  }
  const directory = await writeDirectory(zipFiles);
  const { timetable } = await readTimetable(Object.keys(zipFiles).map((name) => path.join(directory, name)));
  return timetable;
}

export function readTrips(...trips: FixtureTrip[]) {
  return readFeeds({ bus: trips });
}
