import { serialize } from 'node:v8';
import { expect, test } from 'vitest';
import { deserializePart } from '../../src/region/deserialize-part.js';

const PART = { name: 'part', flags: new Uint8Array([1, 0, 1]), times: new Int32Array([60, 120]) };

test('returns the value that was serialised', () => {
  expect(deserializePart(serialize(PART))).toEqual(PART);
});

test('returns typed arrays that do not retain the serialised content', () => {
  const { flags } = deserializePart(serialize(PART)) as typeof PART;

  expect(flags.buffer.byteLength).toBe(PART.flags.byteLength);
});
