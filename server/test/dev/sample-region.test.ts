import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { generateSampleRegion } from '../../dev/sample-region/index.js';
import { planCycleJourneys } from '../../src/modules/journeys/cycle-service.js';
import { journeyRequestSchema } from '../../src/modules/journeys/schemas.js';
import { planTransitOptions } from '../../src/modules/journeys/transit-options.js';
import { buildRegionData } from '../../src/region/build-region.js';
import { createRegion } from '../../src/region/region.js';
import { buildWalkTargets, findWalkDistances } from '../../src/routing/street/walking.js';
import { NO_LIVE_UPDATES } from '../../src/routing/transit/live-updates.js';

const TODAY = '2027-01-11';
const HOUR_MS = 3_600_000;
const HOSPITAL = '9990WB003A';
const COLLEGE = '9990WB004A';
const BUSINESS_PARK = '9990WB005A';

let rootDirectory;
let region;
let findings;

beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'sample-region-'));
  await generateSampleRegion(path.join(rootDirectory, 'first'), TODAY);
  const build = await buildRegionData(path.join(rootDirectory, 'first'));
  region = createRegion(build.data, { version: 'test', importedAt: new Date(TODAY) });
  findings = build.findings;
}, 120_000);

afterAll(() => rm(rootDirectory, { recursive: true }));

function createRequest(fromStopId, toStopId, fields) {
  const [from, to] = [fromStopId, toStopId].map((stopId) => {
    const { name, lat, lon } = region.stopsById.get(stopId);
    return { label: name, lat, lon };
  });
  return journeyRequestSchema.parse({ from, to, ...fields });
}

/** Returns the hours of the week from TODAY in which no option with `changes` changes leaves within the hour. */
function listUnservedHours(fromStopId, toStopId, changes) {
  const request = createRequest(fromStopId, toStopId, { mode: 'transit' });
  return Array.from({ length: 7 * 24 }, (_, hourIndex) => Date.parse(TODAY) + hourIndex * HOUR_MS)
    .filter((whenMs) => {
      const { options } = planTransitOptions({ region, liveUpdates: NO_LIVE_UPDATES, request, whenMs, nowMs: whenMs });
      return !options.some(
        (option) =>
          option.changes === changes &&
          option.legs.some((leg) => leg.mode === 'bus') &&
          Date.parse(option.departAt) <= whenMs + HOUR_MS,
      );
    })
    .map((whenMs) => new Date(whenMs).toISOString());
}

test('imports with nothing repaired, skipped or warned about', () => {
  expect(findings.toArray()).toEqual([]);
});

test('writes the same bytes on a second run', { timeout: 120_000 }, async () => {
  await generateSampleRegion(path.join(rootDirectory, 'second'), TODAY);

  const fileNames = (await readdir(path.join(rootDirectory, 'first'), { recursive: true })).filter(path.extname);
  expect(fileNames).toContain('streets.osm');
  for (const fileName of fileNames) {
    const [first, second] = await Promise.all(
      ['first', 'second'].map((directory) => readFile(path.join(rootDirectory, directory, fileName))),
    );
    expect(first.equals(second), fileName).toBe(true);
  }
});

test('has a calendar from a week before today to 120 days after it', () => {
  expect([region.timetableStartDate, region.timetableEndDate]).toEqual(['2027-01-04', '2027-05-11']);
});

test('connects every stop and car to the centre on foot', () => {
  const destinations = [...region.stops, ...region.vehicles];
  const targets = buildWalkTargets(region.streetGraph, 'walk', destinations);

  const distances = findWalkDistances(region.streetGraph, targets, region.info.center, 10_000);

  expect(distances).toHaveLength(destinations.length);
});

test('has a direct bus from the hospital to the college in every hour of the week', () => {
  expect(listUnservedHours(HOSPITAL, COLLEGE, 0)).toEqual([]);
});

test('has a journey with one change from the hospital to the business park in every hour of the week', () => {
  expect(listUnservedHours(HOSPITAL, BUSINESS_PARK, 1)).toEqual([]);
});

test('has a quietest cycle route that uses fewer busy roads than the quickest', () => {
  const [quickest, quietest] = ['quickest', 'quietest'].map((cycleProfile) => {
    const request = createRequest(COLLEGE, HOSPITAL, { mode: 'cycle', cycleProfile });
    return planCycleJourneys(region, request, Date.parse(TODAY))[0];
  });

  expect(quietest.roadMix.busyM).toBeLessThan(quickest.roadMix.busyM / 2);
});

test('uses only telephone numbers reserved for drama', () => {
  const phoneNumbers = region.contacts.flatMap((contact) => contact.phone ?? []);

  expect(phoneNumbers).not.toHaveLength(0);
  for (const phoneNumber of phoneNumbers) expect(phoneNumber.replaceAll(' ', '')).toMatch(/^(0|\+44)1164960\d{3}$/);
});

test('uses only reserved domains', () => {
  const emailDomains = region.contacts.flatMap((contact) => contact.email?.split('@')[1] ?? []);

  for (const domain of [...emailDomains, new URL(region.info.carClubBookingUrl).hostname]) {
    expect(domain).toMatch(/\.example$/);
  }
});
