import { expect, test } from 'vitest';
import { renderGlyphBitmap } from '../../../src/region/map/glyph-bitmap.js';

const SQUARE = [
  { type: 'M', x: 1, y: 0 },
  { type: 'L', x: 5, y: 0 },
  { type: 'L', x: 5, y: -4 },
  { type: 'L', x: 1, y: -4 },
  { type: 'Z' },
] as const;

test('a bitmap is measured from the origin and the baseline', () => {
  expect(renderGlyphBitmap([...SQUARE])).toMatchObject({ left: 1, top: 4, width: 4, height: 4 });
});

test('values rise by 32 a pixel and pass 191 at the outline', () => {
  const middleRow = renderGlyphBitmap([...SQUARE])?.pixels.slice(50, 60) ?? [];

  expect([...middleRow]).toEqual([112, 143, 175, 207, 239, 239, 207, 175, 143, 112]);
});

test('a space has no bitmap', () => {
  expect(renderGlyphBitmap([])).toBeUndefined();
});
