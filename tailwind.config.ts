import type { Config } from 'tailwindcss';

import { RADII } from './src/shared/theme/metrics';
import { PALETTE } from './src/shared/theme/palette';
import { FONT_FAMILIES, TEXT_SIZES } from './src/shared/theme/typography';

function mapValues<Value, Result>(record: Record<string, Value>, transform: (value: Value, key: string) => Result) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value, key)]));
}

const SPACING_STEPS = Array.from({ length: 193 }, (_, index) => index / 2);

// Text is in rem and spacing in px, so that only text follows the user's font size, as on a phone.
export default {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type declaration is not a module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTE.light, (_, token) => `rgb(var(--color-${token}) / <alpha-value>)`),
    },
    fontSize: mapValues(TEXT_SIZES, ([size, lineHeight]): [string, string] => [
      `${size / 16}rem`,
      `${lineHeight / 16}rem`,
    ]),
    spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])) },
    extend: {
      fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
} satisfies Config;
