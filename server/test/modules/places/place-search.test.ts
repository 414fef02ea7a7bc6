import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findNearestPlace } from '../../../src/modules/places/nearest-place.js';
import { buildPlaceIndex } from '../../../src/modules/places/place-index.js';
import { searchPlaces } from '../../../src/modules/places/place-search.js';
import type { Stop } from '../../../src/modules/stops/schemas.js';
import { extractPlaces } from '../../../src/region/places/extract-places.js';
import { buildOsm, type Position, toCoordinate } from '../../routing/street/street-map.js';

/** 10 km square, from the origin of the street map. */
const CORNERS: Position[] = [
  [-500, -500],
  [9500, -500],
  [9500, 9500],
  [-500, 9500],
  [-500, -500],
];
const BOUNDARY = {
  type: 'Polygon' as const,
  coordinates: [CORNERS.map(toCoordinate).map(({ lat, lon }) => [lon, lat])],
};

function createStop(id: string, name: string, position: Position, fields: Partial<Stop> = {}): Stop {
  return { id, name, code: '', type: 'bus', routeIds: [], boardingStopIds: [id], ...toCoordinate(position), ...fields };
}

const createStreet = (name: string) => `highway=residential, name=${name}`;

const osm = buildOsm({
  nodes: {
    A: [0, 0],
    B: [300, 0],
    C: [600, 0],
    D: [0, 400],
    E: [300, 400],
    F: [600, 400],
    G: [8000, 8000],
    H: [8300, 8000],
    I: [0, 900],
    J: [300, 900],
    n: [100, 200, 'place=city, name=Newport, name:cy=Casnewydd'],
    p: [8000, 8200, 'place=village, name=Pen-y-bont'],
    o: [12000, 0, 'place=town, name=Farborough'],
    a: [100, 20, 'addr:housenumber=12, addr:street=High Street, addr:postcode=np20 1aa'],
    b: [500, 20, 'addr:housenumber=120, addr:street=High Street'],
    h: [900, 900, 'amenity=hospital, name=Royal Infirmary'],
    c: [50, 50, 'amenity=cafe, name=Royal Coffee'],
    s: [200, 200, 'shop=convenience, name=Corner Shop'],
    t: [8100, 8100, 'shop=convenience, name=Corner Shop'],
    r: [1010, 0, 'railway=station, name=Newport'],
  },
  ways: {
    AB: createStreet('High Street'),
    BC: createStreet('High Street'),
    GH: createStreet('High Street'),
    DE: createStreet("St Mary's Street"),
    EF: createStreet('Station Road'),
    IJ: createStreet('Tŷ Glas'),
  },
});
const index = buildPlaceIndex(
  extractPlaces(osm, BOUNDARY, [
    createStop('S1', 'High Street', [300, 10], { code: 'nwpgamt', directionLabel: 'towards Maindee' }),
    createStop('S2', 'High Street', [300, -10], { directionLabel: 'towards Gaer' }),
    createStop('S3', 'Post Office', [4000, 4000], { locality: 'Caerleon' }),
    createStop('NWP', 'Newport (S Wales) Rail Station', [1000, 0], { type: 'station' }),
    ...[1, 2, 3, 4, 5, 6].map((stand) =>
      createStop(`B${stand}`, 'Interchange', [2000, stand * 10], { directionLabel: `Stand ${stand}` }),
    ),
  ]),
);

function search(text: string, near: Position = [0, 0]) {
  return searchPlaces(index, { text, near: toCoordinate(near), limit: 10 });
}

describe('matching', () => {
  test.each([
    ['saint marys st', "St Mary's Street"],
    ['st. mary’s street', "St Mary's Street"],
    ['station rd', 'Station Road'],
    ['ty glas', 'Tŷ Glas'],
    ['pen y bont', 'Pen-y-bont'],
    ['penybont', 'Pen-y-bont'],
    ['Newprot', 'Newport'],
    ['roayl infirmery', 'Royal Infirmary'],
    ['casnewydd', 'Newport'],
    ['NP20 1AA', 'NP20 1AA'],
    ['np201aa', 'NP20 1AA'],
    ['NWPGAMT', 'High Street (towards Maindee)'],
    ['12 high st', '12 High Street'],
    ['newport station', 'Newport (S Wales) Rail Station'],
    ['hospital', 'Royal Infirmary'],
    ['interchange stand 6', 'Interchange (Stand 6)'],
    ['caerleon', 'Caerleon'],
  ])('"%s" finds "%s" first', (text, label) => {
    expect(search(text)[0].label).toBe(label);
  });

  test('"sta" finds Station Road', () => {
    expect(search('sta').map(({ label }) => label)).toContain('Station Road');
  });

  test('an unmapped house number falls back to its street', () => {
    expect(search('7 high street')[0]).toMatchObject({ kind: 'street', label: 'High Street' });
  });

  test('a house number does not match a longer one', () => {
    expect(search('12 high street').map(({ label }) => label)).toEqual(['12 High Street']);
  });

  test("a street's name does not list its houses", () => {
    expect(search('high street').map(({ kind }) => kind)).not.toContain('address');
  });

  test.each(['Farborough', 'zzzzzz', 'nwpga', 'NP20 1AB', ' ', '?!'])('"%s" finds nothing', (text) => {
    expect(search(text)).toEqual([]);
  });

  test('any text gives at most the limit, with no result twice', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-t0-2 ]{0,40}$/)), (text) => {
        const ids = search(text).map(({ id }) => id);

        expect(ids).toEqual([...new Set(ids)].slice(0, 10));
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});

describe('results', () => {
  test('opposite stops of one name have distinct labels', () => {
    const stops = search('high street').filter(({ kind }) => kind === 'stop');

    expect(stops.map(({ label }) => label).sort()).toEqual([
      'High Street (towards Gaer)',
      'High Street (towards Maindee)',
    ]);
  });

  test('the ways of a street are one result for each locality', () => {
    const streets = search('high street').filter(({ kind }) => kind === 'street');

    expect(streets.map(({ description }) => description)).toEqual(['Street · Newport', 'Street · Pen-y-bont']);
  });

  test('a locality in the query selects between streets of one name', () => {
    expect(search('high street pen-y-bont').map(({ description }) => description)).toEqual(['Street · Pen-y-bont']);
  });

  test('the nearer of two equal places comes first', () => {
    const descriptions = [search('corner shop', [0, 0]), search('corner shop', [8000, 8000])].map(
      ([first]) => first.description,
    );

    expect(descriptions).toEqual(['Shop · Newport', 'Shop · Pen-y-bont']);
  });

  test('a hospital comes before a nearer cafe', () => {
    expect(search('royal').map(({ label }) => label)).toEqual(['Royal Infirmary', 'Royal Coffee']);
  });

  test('a station in both the timetable and the map is listed once', () => {
    expect(search('newport station').filter(({ description }) => /station/i.test(description))).toHaveLength(1);
  });

  test('the stands of a bus station do not fill the list', () => {
    expect(search('interchange')).toHaveLength(4);
  });
});

describe('nearest place', () => {
  test.each([
    { position: [104, 22], label: '12 High Street' },
    { position: [420, 380], label: 'Station Road' },
    { position: [8000, 6500], label: 'Pen-y-bont' },
  ])('the point $position is named $label', ({ position: [eastM, northM], label }) => {
    expect(findNearestPlace(index, toCoordinate([eastM, northM]))?.label).toBe(label);
  });
});
