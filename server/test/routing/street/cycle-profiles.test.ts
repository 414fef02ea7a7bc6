import { describe, expect, test } from 'vitest';
import { buildShortcut, buildStreetMap } from './street-map.js';

describe('route choice', () => {
  test('Quickest takes a main road that the other profiles avoid with a short detour', () => {
    const map = buildShortcut('highway=primary', { detourM: 500 });

    const routes = (['quickest', 'balanced', 'quietest'] as const).map(
      (profile) => map.cycle('A', 'B', profile)?.nodes,
    );

    expect(routes).toEqual(['AGB', 'ACDB', 'ACDB']);
  });

  test('only Quietest accepts a long detour from a main road', () => {
    const map = buildShortcut('highway=primary', { detourM: 1200 });

    expect([map.cycle('A', 'B', 'balanced')?.nodes, map.cycle('A', 'B', 'quietest')?.nodes]).toEqual(['AGB', 'ACDB']);
  });

  test('Quietest prefers a signed cycle route to an equal street', () => {
    const map = buildStreetMap({
      nodes: { A: [0, 0], B: [1000, 0], C: [500, 200] },
      ways: { AB: 'highway=residential', ACB: 'highway=residential' },
      relations: [{ tags: 'type=route, route=bicycle', members: { '': 'ACB' } }],
    });

    expect([map.cycle('A', 'B')?.nodes, map.cycle('A', 'B', 'quietest')?.nodes]).toEqual(['AB', 'ACB']);
  });

  test('a ride from a pavement starts on the road beside it', () => {
    const map = buildStreetMap({
      nodes: { A: [0, 0], B: [1000, 0], P: [0, 8], Q: [1000, 8] },
      ways: { AB: 'highway=residential', APQB: 'highway=footway' },
    });

    expect(map.cycle([400, 10], [600, 10])).toMatchObject({ distanceM: 220, pushingM: 0 });
  });

  test('Quickest goes round a muddy track', () => {
    expect(buildShortcut('highway=track, surface=mud').cycle('A', 'B')?.nodes).toBe('ACDB');
  });

  test('Quickest goes round a steep hill', () => {
    const map = buildStreetMap({
      nodes: { A: [0, 0], B: [1000, 0], C: [0, 150], D: [1000, 150] },
      ways: { AB: 'highway=residential', ACDB: 'highway=residential' },
      getElevationM: (eastM, northM) => (northM > 1 ? 0 : 50 - Math.abs(eastM - 500) / 10),
    });

    expect(map.cycle('A', 'B')?.nodes).toBe('ACDB');
  });
});

describe('summary', () => {
  test('traffic signals add time', () => {
    const getSeconds = (nodeTags: string) =>
      buildShortcut('highway=primary', { nodeTags }).cycle('A', 'B')!.durationSeconds;

    expect(getSeconds('highway=traffic_signals') - getSeconds('')).toBe(10);
  });

  test('the road mix divides the distance between traffic-free, quiet and busy ways', () => {
    const map = buildStreetMap({
      nodes: { A: [0, 0], B: [100.2, 0], C: [300.4, 0], D: [700.6, 0] },
      ways: { AB: 'highway=cycleway', BC: 'highway=residential', CD: 'highway=secondary' },
    });

    expect(map.cycle('A', 'D')).toMatchObject({
      distanceM: 701,
      roadMix: { trafficFreeM: 101, quietM: 200, busyM: 400 },
    });
  });
});

describe('climb', () => {
  function buildRoad(getElevationM: (eastM: number) => number, middleTags = '') {
    return buildStreetMap({
      nodes: { A: [0, 0], B: [500, 0], M: [1000, 0], C: [1500, 0], D: [2000, 0] },
      ways: {
        AB: 'highway=residential',
        BM: `highway=residential, ${middleTags}`,
        MC: `highway=residential, ${middleTags}`,
        CD: 'highway=residential',
      },
      getElevationM,
    });
  }
  const getHillM = (eastM: number) => Math.max(0, 100 - Math.abs(eastM - 1000) / 5);

  test('a road over a 100 m hill climbs nearly all of it', () => {
    expect(buildRoad(getHillM).cycle('A', 'D')?.elevation?.climbM).toBeGreaterThan(90);
  });

  test('a tunnel under a 100 m hill has no climb', () => {
    expect(buildRoad(getHillM, 'tunnel=yes').cycle('A', 'D')?.elevation?.climbM).toBe(0);
  });

  test('a bridge over a valley has no climb', () => {
    expect(buildRoad((eastM) => 100 - getHillM(eastM), 'bridge=viaduct').cycle('A', 'D')?.elevation?.climbM).toBe(0);
  });

  test('a flat 2 km with 1 m of noise has no climb', () => {
    expect(buildRoad((eastM) => 20 + Math.sin(eastM * 12.9898)).cycle('A', 'D')?.elevation?.climbM).toBe(0);
  });

  test('a steady slope climbs its full height one way and nothing the other', () => {
    const map = buildRoad((eastM) => eastM / 50);

    expect([map.cycle('A', 'D')?.elevation?.climbM, map.cycle('D', 'A')?.elevation?.climbM]).toEqual([40, 0]);
  });

  test('the elevation profile runs from the start to the end', () => {
    const profile = buildRoad((eastM) => eastM / 50).cycle('A', 'D')!.elevation!.elevationProfile;

    expect([profile[0], profile.at(-1)]).toEqual([
      { distanceM: 0, elevationM: 0 },
      { distanceM: 2000, elevationM: 40 },
    ]);
  });

  test('a route that leaves the elevation tiles has no climb figure', () => {
    expect(buildRoad((eastM) => (eastM < 1200 ? 5 : NaN)).cycle('A', 'D')).toMatchObject({
      nodes: 'ABMCD',
      elevation: undefined,
    });
  });
});
