import { describe, expect, test } from 'vitest';
import { isServiceActive } from '../../../src/routing/transit/calendar.js';
import { createZip, dedent, FEED_FILES } from '../../support/region-directory.js';
import { addTrips, findTrip, formatCalls, readArchives, readFeed } from './feed-fixtures.js';

function replaceInFile(name: keyof typeof FEED_FILES, search: string, replacement: string) {
  return { [name]: FEED_FILES[name].replace(search, replacement) };
}

test('reports nothing about a clean feed', async () => {
  expect((await readFeed()).findings).toEqual([]);
});

describe('several feeds', () => {
  const readTwoFeeds = async (secondFiles = {}) =>
    readArchives({
      'bus.zip': await createZip(FEED_FILES),
      'coach.zip': await createZip({ ...FEED_FILES, ...replaceInFile('routes.txt', ',5,', ',X9,'), ...secondFiles }),
    });

  test('share a stop that has the same stop_id', async () => {
    const { timetable } = await readTwoFeeds();

    expect(timetable.stops.filter((stop) => stop.id === 'A')).toHaveLength(1);
  });

  test('keep colliding trip ids apart', async () => {
    const { timetable } = await readTwoFeeds();

    expect(timetable.trips.filter((trip) => trip.gtfsId === 'T1').map((trip) => trip.id)).toEqual([
      'bus:T1',
      'coach:T1',
    ]);
  });

  test('must agree on the time zone', async () => {
    await expect(readTwoFeeds(replaceInFile('agency.txt', 'London', 'Paris'))).rejects.toThrow(
      'coach.zip/agency.txt row 2: agency_timezone "Europe/Paris" differs from "Europe/London"',
    );
  });
});

describe('calendars', () => {
  test('honours a feed that has only calendar_dates.txt', async () => {
    const { timetable } = await readFeed({
      'calendar.txt': undefined,
      'calendar_dates.txt': 'service_id,date,exception_type\nDAILY,20270503,1',
    });

    expect(['2027-05-03', '2027-05-04'].filter((date) => isServiceActive(timetable.services[0], date))).toEqual([
      '2027-05-03',
    ]);
  });

  test('gives the first and last running dates, not the bounds of the period', async () => {
    const { feeds } = await readFeed(replaceInFile('calendar.txt', '1,1,1,1,1,1,1', '1,0,0,0,0,0,0'));

    expect(feeds).toMatchObject([{ startDate: '2027-01-04', endDate: '2027-12-27' }]);
  });

  test('skips a trip whose service is in no calendar', async () => {
    const { findings } = await readFeed(addTrips({ id: 'X', calls: 'A 07:00, C 07:10', serviceId: 'NEVER' }));

    expect(findings).toMatchObject([{ kind: 'skipped', description: 'trips whose service has no running date' }]);
  });
});

describe('routes', () => {
  test.each([
    [3, 'bus'],
    [200, 'bus'],
    [700, 'bus'],
    [2, 'train'],
    [106, 'train'],
  ])('reads route_type %i as %s', async (routeType, mode) => {
    const { timetable, findings } = await readFeed(replaceInFile('routes.txt', ',3,', `,${routeType},`));

    expect([timetable.routes[0].mode, findings]).toEqual([mode, []]);
  });

  test.each([
    ['30-R5', '30'],
    ['30-1', '30-1'],
    ['X-R5', 'X-R5'],
  ])('shows route R5 with short name %s as %s', async (shortName, expectedNumber) => {
    const { timetable } = await readFeed(replaceInFile('routes.txt', ',5,', `,${shortName},`));

    expect(timetable.routes[0].number).toBe(expectedNumber);
  });
});

describe('trips', () => {
  test('expands frequencies.txt up to, but not including, end_time', async () => {
    const { timetable } = await readFeed({
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT1,6:00:00,7:00:00,1800',
    });

    const runs = timetable.trips.filter((trip) => trip.gtfsId === 'T1');
    expect(runs.map((run) => formatCalls(timetable, run))).toEqual([
      'A 06:00, B 06:05, C 06:10',
      'A 06:30, B 06:35, C 06:40',
    ]);
  });

  test('infers opposite directions when the feed gives none', async () => {
    const { timetable } = await readFeed(
      addTrips(
        { id: 'OUT', calls: 'A 11:00, B 11:05, C 11:10' },
        { id: 'BACK', calls: 'C 12:00, B2 12:05, A 12:10' },
        { id: 'SHORT', calls: 'B 13:00, C 13:05' },
      ),
    );

    const directionIds = ['OUT', 'BACK', 'SHORT'].map(
      (id) => timetable.patterns[findTrip(timetable, id)!.patternIndex].directionId,
    );
    expect(directionIds).toEqual([0, 1, 0]);
  });

  test('uses the last stop as the headsign when the feed gives none', async () => {
    const { timetable } = await readFeed(addTrips({ id: 'X', calls: 'A 07:00, STN 07:10' }));

    expect(findTrip(timetable, 'X')?.headsign).toBe('Testbury');
  });

  test('forbids boarding and alighting only for type 1', async () => {
    const { timetable } = await readFeed({
      'stop_times.txt': dedent(`
        trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type
        T1,08:00:00,08:00:00,A,1,3,1
        T1,08:05:00,08:05:00,B,2,1,2
        T1,08:10:00,08:10:00,C,3,,`),
    });

    expect(timetable.patterns[0]).toMatchObject({ canBoard: [true, false, true], canAlight: [false, true, true] });
  });

  test('does not join trips into a block named "NA"', async () => {
    const { timetable } = await readFeed({
      'trips.txt': 'route_id,service_id,trip_id,block_id\nR5,DAILY,T1,NA\nR5,DAILY,T2,7',
    });

    expect(timetable.trips.map((trip) => trip.blockId)).toEqual([undefined, 'bus:7']);
  });

  test('orders shape points by shape_pt_sequence', async () => {
    const { timetable } = await readFeed({
      'trips.txt': 'route_id,service_id,trip_id,shape_id\nR5,DAILY,T1,S',
      'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,52.5,-1.5,10\nS,52,-1.25,9',
    });

    expect([...timetable.shapes[timetable.patterns[0].shapeIndex]]).toEqual([52, -1.25, 52.5, -1.5]);
  });
});

describe('transfers.txt', () => {
  const readTransfer = (row: string) =>
    readFeed({
      'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id\n${row}`,
    });

  test('gives a minimum time', async () => {
    const { timetable } = await readTransfer('B,B2,2,180,,');

    expect(timetable.transferRules).toEqual([
      { fromStopIndex: 1, toStopIndex: 2, type: 'minimumTime', minimumSeconds: 180 },
    ]);
  });

  test('forbids staying aboard', async () => {
    const { timetable } = await readTransfer('C,C,5,,T1,T2');

    expect(timetable.inSeatTransferRules).toEqual([{ fromTripIndex: 0, toTripIndex: 1, isAllowed: false }]);
  });

  test('does not widen a rule for an unknown trip to every trip', async () => {
    expect(await readTransfer('B,B2,3,,GONE,')).toMatchObject({
      timetable: { transferRules: [] },
      findings: [{ kind: 'skipped' }],
    });
  });
});

describe('file forms', () => {
  test.each([
    ['a byte-order mark', (text: string) => `\uFEFF${text}`],
    ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
    ['every value quoted', (text: string) => text.replace(/[^,\n]+/g, '"$&"')],
    ['spaces around values', (text: string) => text.replaceAll(',', ' , ')],
    ['blank rows', (text: string) => text.replaceAll('\n', '\n\n,,\n')],
    ['trailing empty values omitted', (text: string) => text.replace(/,+$/gm, '')],
    ['no final line end', (text: string) => text.trim()],
  ])('reads files with %s like clean ones', async (_, rewrite) => {
    const files = Object.fromEntries(Object.entries(FEED_FILES).map(([name, text]) => [name, rewrite(text)]));

    expect(await readFeed(files)).toEqual(await readFeed());
  });

  test('finds the files in a sub-directory', async () => {
    const files = Object.fromEntries(Object.entries(FEED_FILES).map(([name, text]) => [`export/gtfs/${name}`, text]));

    expect(await readArchives({ 'bus.zip': await createZip(files) })).toEqual(await readFeed());
  });
});

describe('errors', () => {
  test.each([
    [
      replaceInFile('stop_times.txt', '08:05:00,B', '25:61:00,B'),
      'bus.zip/stop_times.txt row 3: departure_time "25:61:00" is not a valid GTFS time',
    ],
    [replaceInFile('stop_times.txt', ',B,', ',Q,'), 'bus.zip/stop_times.txt row 3: stop_id "Q" is not in stops.txt'],
    [replaceInFile('trips.txt', 'RAIL', 'TRAM'), 'bus.zip/trips.txt row 4: route_id "TRAM" is not in routes.txt'],
    [
      replaceInFile('calendar.txt', '20271231', '20270230'),
      'bus.zip/calendar.txt row 2: end_date "20270230" is not a valid GTFS date',
    ],
    [
      replaceInFile('stops.txt', '52.020,-1.5001', '258000,434000'),
      'row 5: stop_lat "258000" with stop_lon 434000 is in metres, probably British National Grid',
    ],
    [replaceInFile('stops.txt', 'Market', 'Market, North'), 'bus.zip/stops.txt row 2: 6 values for 5 columns'],
    [replaceInFile('stops.txt', 'Market', '"Market'), 'bus.zip/stops.txt row 2: a quote is never closed'],
    [replaceInFile('stops.txt', 'stop_lat', 'latitude'), 'bus.zip/stops.txt row 1: the header lacks stop_lat'],
    [
      { 'stops.txt': Buffer.from(FEED_FILES['stops.txt'].replace('Market', 'Café'), 'latin1') },
      'stops.txt row 2: the text is not UTF-8',
    ],
    [
      { 'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT1,6:00:00,7:00:00,0' },
      'headway_secs "0" is less than 30',
    ],
    [{ 'routes.txt': undefined }, 'bus.zip: not a GTFS feed; missing routes.txt'],
    [{ 'stop_times.txt': '' }, 'bus.zip: has no usable trip; skipped 3 trips with fewer than two stop times'],
  ])('names the file, row and value: case %#', async (files, message) => {
    await expect(readFeed(files)).rejects.toThrow(message);
  });
});
