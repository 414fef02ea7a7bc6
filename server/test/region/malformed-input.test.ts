import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRegionData } from '../../src/region/build-region.js';
import { RegionFileError } from '../../src/region/region-file-error.js';
import {
  BOUNDARY,
  createZip,
  FEED_FILES,
  REGION_INFO,
  writeRegionDirectory,
  type Files,
} from '../support/region-directory.js';
import { SPREADSHEETS } from './spreadsheets/sample-spreadsheets.js';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 30 };

const REGION_FILES = {
  ...SPREADSHEETS,
  'region.json': JSON.stringify(REGION_INFO),
  'boundary.geojson': JSON.stringify(BOUNDARY),
};

const ALL_FEED_FILES = {
  ...FEED_FILES,
  'trips.txt': 'route_id,service_id,trip_id,shape_id,block_id\nR5,DAILY,T1,S,1\nR5,DAILY,T2,,1\nRAIL,DAILY,T3,,\n',
  'calendar_dates.txt': 'service_id,date,exception_type\nDAILY,20271225,2\nDAILY,20280101,1\n',
  'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT3,06:00:00,08:00:00,1800\n',
  'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,52.0,-1.5,1\nS,52.02,-1.5,2\n',
  'transfers.txt':
    'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id\nB,B2,2,120,,\nC,C,4,,T1,T2\n',
};

const malformedValue = fc.oneof(
  fc.constantFrom(
    '',
    '"',
    ',',
    '\n',
    '\0',
    'NA',
    'null',
    '[]',
    '__proto__',
    '0',
    '-1',
    '1e999',
    '99:59:59',
    '00:00:00',
    '99991231',
    '00010101',
    'A',
    'T1',
  ),
  fc.string({ unit: 'binary' }),
);

/** Replaces up to three of the values between delimiters. */
function replaceValues(text: string) {
  const tokens = text.split(/([,\n[\]{}]+)/);
  const replacement = fc.tuple(fc.nat((tokens.length - 1) / 2), malformedValue);
  return fc
    .array(replacement, { minLength: 1, maxLength: 3 })
    .map((replacements) =>
      replacements.reduce((result, [valueIndex, value]) => result.with(valueIndex * 2, value), tokens).join(''),
    );
}

/** Replaces a range of bytes, which may run to the end, with random ones. */
function replaceBytes(bytes: Buffer) {
  return fc
    .tuple(fc.nat(bytes.length), fc.constantFrom(0, 1, 4, bytes.length), fc.uint8Array({ maxLength: 4 }))
    .map(([start, length, inserted]) =>
      Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + length)]),
    );
}

const corruptText = (text: string) =>
  fc.oneof({ arbitrary: replaceValues(text), weight: 3 }, replaceBytes(Buffer.from(text)));

async function expectRegionOrFileError(options: { files?: Files; feedFiles?: Files }) {
  const result = await buildRegionData(await writeRegionDirectory(options)).catch((error: unknown) => {
    if (!(error instanceof RegionFileError)) throw error;
    return error;
  });
  if (result instanceof RegionFileError) {
    expect(result.message).toMatch(/^(gtfs|[\w./-]+\.(txt|csv|zip|json|geojson))( row \d+)?: /);
    return;
  }
  const { arrivalTimes, departureTimes } = result.data.timetable;
  expect(arrivalTimes.every((time, index) => time >= 0 && time <= departureTimes[index])).toBe(true);
}

test.each(Object.entries(REGION_FILES))('a malformed %s is read or refused by name', async (name, text) => {
  await fc.assert(
    fc.asyncProperty(corruptText(text), (content) => expectRegionOrFileError({ files: { [name]: content } })),
    PROPERTY_OPTIONS,
  );
});

test.each(Object.entries(ALL_FEED_FILES))('a malformed %s in a feed is read or refused by name', async (name, text) => {
  await fc.assert(
    fc.asyncProperty(corruptText(text), (content) =>
      expectRegionOrFileError({ feedFiles: { ...ALL_FEED_FILES, [name]: content } }),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a corrupt zip archive is read or refused by name', async () => {
  await fc.assert(
    fc.asyncProperty(replaceBytes(await createZip(FEED_FILES)), (archive) =>
      expectRegionOrFileError({ files: { 'gtfs/bus.zip': archive } }),
    ),
    PROPERTY_OPTIONS,
  );
});
