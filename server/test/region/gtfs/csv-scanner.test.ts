import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CsvScanner, MAX_ROW_BYTES } from '../../../src/region/gtfs/csv-scanner.js';

function scanRows(text: string, chunkBytes = Infinity) {
  const rows: string[][] = [];
  const scanner: CsvScanner = new CsvScanner('stops.txt', () => {
    if (scanner.isBlankFrom(0)) return;
    rows.push(Array.from({ length: scanner.fieldCount }, (_, index) => scanner.getField(index)));
  });
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += chunkBytes)
    scanner.write(bytes.subarray(start, start + chunkBytes));
  scanner.end();
  return rows;
}

test('reads what a CSV writer wrote, wherever the chunks end', () => {
  const field = fc
    .string({ unit: fc.constantFrom('a', '1', 'ŷ', '🚌', ',', '"', ' ', '\n', '\r') })
    .map((text) => text.trim());
  const rows = fc.array(fc.array(field, { minLength: 1 }).filter((row) => row.some(Boolean)));

  fc.assert(
    fc.property(
      rows,
      fc.integer({ min: 1, max: 20 }),
      fc.constantFrom('\n', '\r\n'),
      (expectedRows, chunkBytes, lineEnd) => {
        const text = stringify(expectedRows, { record_delimiter: lineEnd, quoted_match: /[\r\n]/ });
        expect(scanRows(text, chunkBytes)).toEqual(expectedRows);
      },
    ),
    { seed: 1 },
  );
});

test('treats a quote inside an unquoted field as text', () => {
  expect(scanRows('1,12" Lane\n2,Market')).toEqual([
    ['1', '12" Lane'],
    ['2', 'Market'],
  ]);
});

test('refuses a row above the size limit', () => {
  expect(() => scanRows(`id\n${'x'.repeat(MAX_ROW_BYTES + 1)}\n`)).toThrow('stops.txt row 2: longer than 65536 bytes');
});
