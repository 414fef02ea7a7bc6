import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TransitRouter } from '../../../src/routing/transit/transit-router.js';
import { listAllOutcomes, type Outcome } from './brute-force.js';
import { buildFootpaths, buildQuery, planPage, type TextQuery } from './text-journeys.js';
import { addStop, buildTimetable, getStopIndex } from './text-timetable.js';

const PARAMETERS = { seed: 20270112, numRuns: 400 };
const STOP_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];

const stopArbitrary = fc.constantFrom(...STOP_IDS);
const stopPairArbitrary = fc.shuffledSubarray(STOP_IDS, { minLength: 2, maxLength: 2 });
const callArbitrary = fc.tuple(stopArbitrary, fc.constantFrom('', '', '', '', '(no-pickup)', '(no-drop-off)'));

/** Routes may repeat stops, and their trips may overtake one another or take no time between stops. */
const routeArbitrary = fc.array(callArbitrary, { minLength: 2, maxLength: 5 }).chain((calls) => {
  const hopsArbitrary = fc.array(fc.nat(12), { minLength: calls.length, maxLength: calls.length });
  return fc.array(fc.tuple(fc.nat(100), hopsArbitrary), { minLength: 1, maxLength: 4 }).map((trips) => {
    const tripLines = trips.map(([startMinute, hops]) => {
      let minute = startMinute;
      return `daily ${hops.map((hop) => `08:${(minute += hop)}`).join(' ')}`;
    });
    return [`route R ${calls.map((call) => call.join('')).join(' ')}`, ...tripLines].join('\n');
  });
});

const networkArbitrary = fc.record({
  routes: fc.array(routeArbitrary, { minLength: 4, maxLength: 9 }),
  walks: fc.uniqueArray(fc.tuple(stopPairArbitrary, fc.integer({ min: 1, max: 400 })), {
    maxLength: 3,
    selector: ([pair]) => pair.toSorted().join(),
  }),
  rules: fc.uniqueArray(fc.tuple(stopArbitrary, fc.option(fc.nat(900))), {
    maxLength: 2,
    selector: ([stopId]) => stopId,
  }),
  ends: stopPairArbitrary,
  minute: fc.nat(59),
});

type RandomNetwork = typeof networkArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createCase(
  { routes, walks, rules, ends: [from, to], minute }: RandomNetwork,
  timeField: 'departAt' | 'arriveBy',
) {
  const timetable = buildTimetable(routes.join('\n'));
  for (const stopId of STOP_IDS) addStop(timetable, stopId);
  timetable.transferRules = rules.map(([stopId, minimumSeconds]) => ({
    fromStopIndex: getStopIndex(timetable, stopId),
    toStopIndex: getStopIndex(timetable, stopId),
    type: minimumSeconds === null ? 'forbidden' : 'minimumTime',
    minimumSeconds: minimumSeconds ?? 0,
  }));
  const text: TextQuery = {
    from: { [from]: 90 },
    to: { [to]: 45 },
    footpaths: walks.map(([[one, other], distanceM]) => [one, other, distanceM]),
    [timeField]: `${timeField === 'departAt' ? '08' : '09'}:${String(minute).padStart(2, '0')}`,
  };
  const footpaths = buildFootpaths(timetable, text.footpaths);
  const query = buildQuery(timetable, text);
  const router = new TransitRouter(timetable, { walk: footpaths, stepFree: footpaths });
  return { timetable, text, query, router, outcomes: listAllOutcomes(timetable, footpaths, query) };
}

/** Returns the least cost with at most 1 to 6 rides. */
function listBestCosts(outcomes: Outcome[], getCost: (outcome: Outcome) => number): number[] {
  return [1, 2, 3, 4, 5, 6].map((maxRides) =>
    Math.min(...outcomes.filter(({ rideCount }) => rideCount <= maxRides).map(getCost)),
  );
}

function isAtLeastAsGood(a: Outcome, b: Outcome): boolean {
  return a.departureTime >= b.departureTime && a.arrivalTime <= b.arrivalTime && a.rideCount <= b.rideCount;
}

test('depart-at finds the earliest arrival that brute force does, for each number of rides', () => {
  const property = fc.property(networkArbitrary, (network) => {
    const { router, query, outcomes } = createCase(network, 'departAt');
    const listArrivals = (all: Outcome[]) =>
      listBestCosts(
        all.filter(({ departureTime }) => departureTime >= query.time),
        (outcome) => outcome.arrivalTime,
      );

    expect(listArrivals(router.findJourneys(query))).toEqual(listArrivals(outcomes));
  });

  fc.assert(property, PARAMETERS);
});

test('arrive-by finds the latest departure that brute force does, for each number of rides', () => {
  const property = fc.property(networkArbitrary, (network) => {
    const { router, query, outcomes } = createCase(network, 'arriveBy');
    const listDepartures = (all: Outcome[]) =>
      listBestCosts(
        all.filter(({ arrivalTime }) => arrivalTime <= query.time),
        (outcome) => -outcome.departureTime,
      );

    expect(listDepartures(router.findJourneys(query))).toEqual(listDepartures(outcomes));
  });

  fc.assert(property, PARAMETERS);
});

test.each(['departAt', 'arriveBy'] as const)(
  'a window search for %s has a journey as good as each that brute force finds',
  (timeField) => {
    const property = fc.property(networkArbitrary, (network) => {
      // A footpath would let the choice of stops trade time for less walking.
      const { router, query, outcomes } = createCase({ ...network, walks: [] }, timeField);
      const journeys = router.findWindowJourneys(query, {
        fromTime: query.time - 4 * 3600,
        toTime: query.time + 4 * 3600,
      });

      expect(outcomes.filter((outcome) => !journeys.some((journey) => isAtLeastAsGood(journey, outcome)))).toEqual([]);
    });

    fc.assert(property, { ...PARAMETERS, numRuns: 200 });
  },
);

test.each(['departAt', 'arriveBy'] as const)(
  'no journey on a %s page is beaten by another on times, changes and walking',
  (timeField) => {
    const property = fc.property(networkArbitrary, (network) => {
      const { timetable, text } = createCase(network, timeField);
      const { journeys } = planPage(timetable, text);

      const beatenJourneys = journeys.filter((journey) =>
        journeys.some((other) => other !== journey && isAtLeastAsGood(other, journey) && other.walkM <= journey.walkM),
      );

      expect(beatenJourneys).toEqual([]);
    });

    fc.assert(property, { ...PARAMETERS, numRuns: 100 });
  },
);
