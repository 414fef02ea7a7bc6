import fc from 'fast-check';

import { computeContrastRatio } from '@/shared/theme/color';
import { PALETTE } from '@/shared/theme/palette';
import { getRouteColor, getRouteLineColor, getRouteTextColor } from '@/shared/theme/route-color';

const TEXT_TOKENS = ['foreground', 'foreground-secondary', 'accent', 'success', 'warning', 'error', 'info'] as const;
const SURFACE_TOKENS = ['background', 'surface', 'surface-variant'] as const;
const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors = PALETTE[scheme];

  test('has 4.5:1 contrast for every text colour on every surface', () => {
    const ratios = TEXT_TOKENS.flatMap((text) =>
      SURFACE_TOKENS.map((surface) => computeContrastRatio(colors[text], colors[surface])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('draws the line of any route colour with 3:1 contrast', () => {
    fc.assert(
      fc.property(anyColor, (color) => computeContrastRatio(getRouteLineColor({ color }, colors), colors.surface) >= 3),
      { seed: 1 },
    );
  });
});

test('badge text has 4.5:1 contrast on any route colour', () => {
  fc.assert(
    fc.property(anyColor, (color) => computeContrastRatio(getRouteTextColor(color), color) >= 4.5),
    { seed: 1 },
  );
});

test('gives consecutive route numbers with no colour different colours', () => {
  expect(new Set(['1', '2', '3', '4'].map((number) => getRouteColor({ number }))).size).toBe(4);
});
