import { describe, expect, test } from 'vitest';
import { buildRegion } from '../../../src/region/build-region.js';
import { createOsmXml, dedent, FEED_FILES, writeRegionDirectory, type Files } from '../../support/region-directory.js';
import { addTrips } from '../gtfs/feed-fixtures.js';
import { SPREADSHEETS } from '../spreadsheets/sample-spreadsheets.js';

async function buildStops(options: { files?: Files; feedFiles?: Files } = {}) {
  const { stops } = await buildRegion(await writeRegionDirectory(options));
  return Object.fromEntries(stops.map((stop) => [stop.id, stop]));
}

function createOsmNode(id: number, lat: number, lon: number, tags: Record<string, string>) {
  const tagElements = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
  return `<node id="${id}" lat="${lat}" lon="${lon}">${tagElements.join('')}</node>`;
}

describe('listed stops', () => {
  test('are those inside the boundary', async () => {
    expect(Object.keys(await buildStops())).toEqual(['A', 'B', 'B2', 'C', 'STN']);
  });

  test('are stations where a train calls', async () => {
    expect(await buildStops()).toMatchObject({
      A: { type: 'bus', routeIds: ['bus:R5'] },
      STN: { type: 'station', routeIds: ['bus:RAIL'] },
    });
  });

  test('take their indicator, bearing, street and locality from NaPTAN', async () => {
    const { B2 } = await buildStops({ files: SPREADSHEETS });

    expect(B2).toMatchObject({ indicator: 'outside 12', bearing: 'S', street: 'High Street', locality: 'Midfield' });
  });

  test('omit a NaPTAN placeholder', async () => {
    expect((await buildStops({ files: SPREADSHEETS })).C.street).toBeUndefined();
  });

  describe('with parent stations', () => {
    const feedFiles = {
      'stops.txt': dedent(`
        stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
        A,Market,52.000,-1.5001,0,
        B,Library,52.010,-1.5001,0,HUB
        B2,Library,52.010,-1.4999,0,HUB
        HUB,Library,52.010,-1.5,1,
        C,Hospital,52.020,-1.5001,0,
        STN,Platform 1,52.000,-1.49,0,RAILHUB
        RAILHUB,Testbury,52.000,-1.49,1,
        DOOR,Entrance,52.000,-1.49,2,RAILHUB
        FAR,Farborough,52.000,-1.3,0,`),
    };

    test('are the stands of a bus station, and a rail station rather than its platforms', async () => {
      expect(Object.keys(await buildStops({ feedFiles }))).toEqual(['A', 'B', 'B2', 'C', 'RAILHUB']);
    });

    test("give a rail station its platforms' departures", async () => {
      expect((await buildStops({ feedFiles })).RAILHUB).toMatchObject({
        boardingStopIds: ['STN'],
        routeIds: ['bus:RAIL'],
      });
    });
  });

  test('must include a served stop', async () => {
    const feedFiles = { 'stops.txt': FEED_FILES['stops.txt'].replaceAll('52.0', '54.0') };

    await expect(buildStops({ feedFiles })).rejects.toThrow('no trip calls at a stop inside boundary.geojson');
  });

  test('must not have latitude and longitude swapped', async () => {
    const feedFiles = { 'stops.txt': FEED_FILES['stops.txt'].replace('stop_lat,stop_lon', 'stop_lon,stop_lat') };

    await expect(buildStops({ feedFiles })).rejects.toThrow(
      'stop_id "A" at stop_lat -1.5001, stop_lon 52 has latitude and longitude swapped',
    );
  });
});

describe('direction labels', () => {
  const getLabels = ({ B, B2 }: Awaited<ReturnType<typeof buildStops>>) => [B.directionLabel, B2.directionLabel];

  test('name the next locality', async () => {
    expect(getLabels(await buildStops({ files: SPREADSHEETS }))).toEqual(['towards Northend', 'towards Old Town']);
  });

  test('name the destination when there is no NaPTAN file', async () => {
    expect(getLabels(await buildStops())).toEqual(['towards Hospital', 'towards Market']);
  });

  test('name the next stop when both sides of a circular route have one destination', async () => {
    const feedFiles = { 'trips.txt': FEED_FILES['trips.txt'].replace(/Hospital|Market/g, 'Town Circular') };

    expect(getLabels(await buildStops({ feedFiles }))).toEqual(['towards Hospital', 'towards Market']);
  });

  test('fall back to the stop code when nothing else differs', async () => {
    const feedFiles = {
      'stop_times.txt': FEED_FILES['stop_times.txt'].replace('09:10:00,A', '09:10:00,C'),
      'trips.txt': FEED_FILES['trips.txt'].replace('Market', 'Hospital'),
    };

    expect(getLabels(await buildStops({ feedFiles }))).toEqual(['stop tstbbb', 'stop tstbbc']);
  });

  test('prefer the stand that is written on the stop', async () => {
    expect((await buildStops({ files: SPREADSHEETS })).A.directionLabel).toBe('Stand C');
  });

  test('say when no bus departs from a stop', async () => {
    const feedFiles = {
      ...addTrips({ id: 'X', calls: 'A 07:00, END 07:10' }),
      'stops.txt': `${FEED_FILES['stops.txt']}END,,Depot,52.03,-1.5`,
    };

    expect((await buildStops({ feedFiles })).END.directionLabel).toBe('drop-off only');
  });
});

describe('station facilities', () => {
  const osmFiles = {
    'streets.osm': createOsmXml(
      createOsmNode(10, 52.0001, -1.49, { railway: 'station', wheelchair: 'yes', toilets: 'no' }) +
        createOsmNode(11, 52.0003, -1.49, { amenity: 'bicycle_parking' }) +
        createOsmNode(12, 52.0003, -1.49, { amenity: 'parking', access: 'private' }) +
        createOsmNode(13, 52.002, -1.49, { amenity: 'toilets' }),
    ),
  };

  test('come from the spreadsheet alone when there is one', async () => {
    expect((await buildStops({ files: { ...osmFiles, ...SPREADSHEETS } })).STN.facilities).toEqual([
      { stopId: 'STN', kind: 'toilets', note: 'Platform 1' },
      { stopId: 'STN', kind: 'stepFree' },
    ]);
  });

  test('otherwise come from public OSM features at the station', async () => {
    expect((await buildStops({ files: osmFiles })).STN.facilities).toEqual([
      { stopId: 'STN', kind: 'stepFree' },
      { stopId: 'STN', kind: 'cycleStorage', note: 'Nearby' },
    ]);
  });
});

describe('Park & Ride sites', () => {
  const createOsmFiles = (tags: Record<string, string>) => ({
    'streets.osm': createOsmXml(createOsmNode(10, 52.0205, -1.5, { amenity: 'parking', ...tags })),
  });

  test('have the spaces, hours and stops of their row', async () => {
    expect((await buildStops({ files: SPREADSHEETS }))['parkride:north']).toMatchObject({
      type: 'parkride',
      boardingStopIds: ['B', 'C'],
      parkRide: { spaces: 1200, hours: 'Daily', routeIds: ['bus:R5'] },
    });
  });

  test('are served by the stops within 300 m when the row names none', async () => {
    expect((await buildStops({ files: SPREADSHEETS }))['parkride:south'].boardingStopIds).toEqual(['A']);
  });

  test('omit unknown values', async () => {
    const stops = await buildStops({ files: SPREADSHEETS });

    expect(stops['parkride:south'].parkRide).toEqual({ stopId: 'parkride:south', routeIds: ['bus:R5'] });
  });

  test('come from OSM when there is no spreadsheet', async () => {
    const files = createOsmFiles({ park_ride: 'bus', capacity: '300', opening_hours: 'Mo-Sa 07:00-19:00' });

    expect((await buildStops({ files }))['parkride:osm-node-10']).toMatchObject({
      name: 'Hospital Park & Ride',
      parkRide: { spaces: 300, hours: 'Mon to Sat 07:00 to 19:00' },
    });
  });

  test('exclude a car park tagged park_ride=no', async () => {
    expect(await buildStops({ files: createOsmFiles({ park_ride: 'no' }) })).not.toHaveProperty([
      'parkride:osm-node-10',
    ]);
  });
});
