import { expect, test } from 'vitest';
import { planCycleJourneys } from '../../../src/modules/journeys/cycle-service.js';
import { journeyRequestSchema, journeyResponseSchema } from '../../../src/modules/journeys/schemas.js';
import { buildShortcut, buildStreetMap, type Position } from '../../routing/street/street-map.js';

const WHEN = '2027-01-15T09:00:00.000Z';

/** Quickest and Balanced take the main road; Quietest takes the detour. */
const mainRoadMap = buildShortcut('highway=primary', { detourM: 1200 });

function planJourneys(fields = {}, { map = mainRoadMap, from = 'A' as string | Position, to = 'B' } = {}) {
  const request = journeyRequestSchema.parse({
    mode: 'cycle',
    from: { label: 'Home', ...map.locate(from) },
    to: { label: 'Work', ...map.locate(to) },
    ...fields,
  });
  return planCycleJourneys({ streetGraph: map.graph }, request, Date.parse(WHEN));
}

test.each([
  { cycleProfile: 'quietest', expectedProfiles: [['quietest'], ['quickest', 'balanced']] },
  { cycleProfile: 'balanced', expectedProfiles: [['balanced', 'quickest'], ['quietest']] },
])('$cycleProfile comes first when chosen, and equal routes are merged', ({ cycleProfile, expectedProfiles }) => {
  expect(planJourneys({ cycleProfile }).map(({ cycleProfiles }) => cycleProfiles)).toEqual(expectedProfiles);
});

test('the options match the response schema', () => {
  const options = planJourneys();

  expect(journeyResponseSchema.parse({ options })).toEqual({ options });
});

test('a depart-at ride starts at the requested time', () => {
  expect(planJourneys()[0]).toMatchObject({ departAt: WHEN, arriveAt: '2027-01-15T09:01:20.000Z', durationMin: 2 });
});

test('an arrive-by ride ends at the requested time', () => {
  expect(planJourneys({ whenType: 'arrive' })[0]).toMatchObject({
    departAt: '2027-01-15T08:58:40.000Z',
    arriveAt: WHEN,
  });
});

test('the last instruction names the destination', () => {
  expect(planJourneys()[0].legs[0].instructions.at(-1)).toBe('Arrive at Work');
});

test('climbM is absent without elevation data', () => {
  expect(planJourneys()[0]).not.toHaveProperty('climbM');
});

test('a point far from any street is refused by field', () => {
  expect(() => planJourneys({}, { from: [0, -600] })).toThrow(
    expect.objectContaining({ status: 422, code: 'no_street_nearby', message: expect.stringMatching(/^from /) }),
  );
});

test('points on two islands are refused as not connected', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], C: [0, 12_000], B: [3000, 0], D: [3000, 11_000] },
    ways: { AC: 'highway=residential', BD: 'highway=residential' },
  });

  expect(() => planJourneys({}, { map })).toThrow(expect.objectContaining({ status: 422, code: 'no_route_found' }));
});
