import fc from 'fast-check';

/** Values that a field may be sent instead of a valid one. */
export const invalidValues = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', '-1', '1e400', '__proto__', '2027-02-30', '24:60', 'x'.repeat(3000)),
  fc.constantFrom(
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.constantFrom(null, -1, 0, 0.5, 1e308, 2 ** 31, true, [], {}, [[]], ['\0'], { lat: 90, lon: 180, label: '\0' }),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
