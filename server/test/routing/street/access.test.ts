import { describe, expect, test } from 'vitest';
import { buildShortcut, buildSingleLink, buildStreetMap } from './street-map.js';

describe('one-way streets', () => {
  const ONE_WAY_CASES = [
    { tags: 'oneway=yes, cycleway:left=track', eastbound: 'AGB', westbound: 'BDCA' },
    { tags: 'junction=roundabout', eastbound: 'AGB', westbound: 'BDCA' },
    { tags: 'oneway=-1', eastbound: 'ACDB', westbound: 'BGA' },
  ];

  test.each(ONE_WAY_CASES)('$tags is ridden in one direction', ({ tags, eastbound, westbound }) => {
    const map = buildShortcut(`highway=residential, ${tags}`);

    expect([map.cycle('A', 'B')?.nodes, map.cycle('B', 'A')?.nodes]).toEqual([eastbound, westbound]);
  });

  test.each(ONE_WAY_CASES)('$tags is walked in both directions', ({ tags }) => {
    const map = buildShortcut(`highway=residential, ${tags}`);

    expect([map.walk('A', 'B')?.nodes, map.walk('B', 'A')?.nodes]).toEqual(['AGB', 'BGA']);
  });

  test.each([
    'oneway:bicycle=no',
    'cycleway=opposite',
    'cycleway:right=opposite_lane',
    'cycleway=opposite_track',
    'cycleway:right=lane, cycleway:right:oneway=-1',
  ])('%s opens a one-way street to bicycles in both directions', (tags) => {
    const map = buildShortcut(`highway=residential, oneway=yes, ${tags}`);

    expect([map.cycle('A', 'B')?.nodes, map.cycle('B', 'A')?.nodes]).toEqual(['AGB', 'BGA']);
  });

  test('a ride to a point just behind the start goes round the block', () => {
    const map = buildShortcut('highway=residential, oneway=yes');

    expect(map.cycle([150, 0], [50, 0])?.nodes).toBe('GBDCA');
  });
});

describe('kinds of way', () => {
  test.each(['highway=trunk', 'highway=trunk_link', 'highway=bridleway'])(
    '%s is open on foot and by bicycle',
    (tags) => {
      const map = buildSingleLink(tags);

      expect(map.walk('A', 'D')?.nodes).toBe('ABCD');
      expect(map.cycle('A', 'D')).toMatchObject({ nodes: 'ABCD', pushingM: 0 });
    },
  );

  test.each([
    'highway=motorway',
    'highway=motorway_link',
    'highway=motorway, foot=yes, bicycle=yes',
    'highway=trunk, motorroad=yes',
    'highway=construction',
    'highway=constructor',
  ])('%s is closed on foot and by bicycle', (tags) => {
    const map = buildSingleLink(tags);

    expect([map.walk('A', 'D'), map.cycle('A', 'D')]).toEqual([undefined, undefined]);
  });

  test.each(['highway=footway', 'highway=steps', 'highway=cycleway, bicycle=dismount', 'highway=footway, access=yes'])(
    'the bicycle is pushed along %s',
    (tags) => {
      expect(buildSingleLink(tags).cycle('A', 'D')?.pushingM).toBe(500);
    },
  );

  test('pushing is timed at less than walking pace', () => {
    const route = buildSingleLink('highway=footway').cycle('B', 'C');

    expect(route?.durationSeconds).toBeGreaterThan(500 / 1.2);
  });

  test.each(['quickest', 'balanced', 'quietest'] as const)(
    '%s rides three times as far to avoid pushing',
    (profile) => {
      const map = buildShortcut('highway=footway', { detourM: 1200 });

      expect(map.cycle('A', 'B', profile)?.nodes).toBe('ACDB');
    },
  );

  test('a footway with bicycle=yes is ridden', () => {
    expect(buildShortcut('highway=footway, bicycle=yes').cycle('A', 'B')).toMatchObject({ nodes: 'AGB', pushingM: 0 });
  });
});

describe('access tags', () => {
  test('bicycle=yes opens a private road to bicycles only', () => {
    const map = buildShortcut('highway=residential, access=private, bicycle=yes');

    expect([map.cycle('A', 'B')?.nodes, map.walk('A', 'B')?.nodes]).toEqual(['AGB', 'ACDB']);
  });

  test('bicycle=no closes a road to bicycles only', () => {
    const map = buildShortcut('highway=residential, access=yes, bicycle=no', { detourM: 5000 });

    expect([map.cycle('A', 'B')?.nodes, map.walk('A', 'B')?.nodes]).toEqual(['ACDB', 'AGB']);
  });

  test('motor_vehicle=no leaves a road open to bicycles', () => {
    expect(buildShortcut('highway=residential, motor_vehicle=no').cycle('A', 'B')?.nodes).toBe('AGB');
  });
});

describe('barriers', () => {
  test.each(['barrier=gate, bicycle=no', 'barrier=gate, access=private', 'barrier=gate, locked=yes', 'barrier=stile'])(
    'a ride avoids %s',
    (nodeTags) => {
      expect(buildShortcut('highway=residential', { nodeTags }).cycle('A', 'B')?.nodes).toBe('ACDB');
    },
  );

  test.each(['barrier=gate', 'barrier=bollard', 'barrier=gate, access=no, bicycle=yes'])(
    'a ride passes %s',
    (nodeTags) => {
      expect(buildShortcut('highway=residential', { nodeTags }).cycle('A', 'B')?.nodes).toBe('AGB');
    },
  );

  test('a ride can end just before a closed gate', () => {
    const map = buildShortcut('highway=residential', { nodeTags: 'barrier=gate, bicycle=no' });

    expect(map.cycle('A', [190, 0])?.distanceM).toBe(190);
  });

  test('a walk passes a gate that is closed to bicycles', () => {
    const map = buildShortcut('highway=residential', { nodeTags: 'barrier=gate, bicycle=no' });

    expect(map.walk('A', 'B')?.nodes).toBe('AGB');
  });
});

describe('turn restrictions', () => {
  /** The turn from S through J to E is a right turn; the way round is through N and K. */
  function buildJunction(tags: string, to = 'JE') {
    return buildStreetMap({
      nodes: { S: [0, -200], J: [0, 0], N: [0, 100], K: [200, 100], E: [200, 0] },
      ways: {
        SJ: 'highway=residential',
        JN: 'highway=residential',
        NKE: 'highway=residential',
        JE: 'highway=residential',
      },
      relations: [{ tags: `type=restriction, ${tags}`, members: { from: 'SJ', via: 'J', to } }],
    });
  }

  test.each([
    'restriction=no_right_turn',
    'restriction:bicycle=no_right_turn',
    'restriction=no_right_turn, except=psv',
  ])('a ride obeys %s', (tags) => {
    expect(buildJunction(tags).cycle('S', 'E')?.nodes).toBe('SJNKE');
  });

  test('a ride obeys only_straight_on', () => {
    expect(buildJunction('restriction=only_straight_on', 'JN').cycle('S', 'E')?.nodes).toBe('SJNKE');
  });

  test.each(['restriction=no_right_turn, except=psv;bicycle', 'restriction:hgv=no_right_turn'])(
    'a ride ignores %s',
    (tags) => {
      expect(buildJunction(tags).cycle('S', 'E')?.nodes).toBe('SJE');
    },
  );

  test('a restriction does not affect the opposite direction', () => {
    expect(buildJunction('restriction=no_right_turn').cycle('E', 'S')?.nodes).toBe('EJS');
  });

  test('a walk ignores turn restrictions', () => {
    expect(buildJunction('restriction=no_right_turn').walk('S', 'E')?.nodes).toBe('SJE');
  });
});
