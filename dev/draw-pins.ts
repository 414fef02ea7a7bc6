// Draws the images of assets/pins/. Run `npx tsx dev/draw-pins.ts` after changing a shape or a pin's colour token.
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment';
import type { PinKind } from '../src/shared/map/map-types';
import { PIN_COLOR_TOKENS, PIN_IMAGE_SCALE } from '../src/shared/map/pin-appearance';
import { PALETTE, type Colors } from '../src/shared/theme/palette';

const DIAMETERS: Record<PinKind, number> = { bus: 26, station: 32, parkride: 32, car: 28 };
const SELECTED_DIAMETER = 46;
const SHADOW_MARGIN = 3;

/** Symbols in a square from -12 to 12, which the pin's disc fills. `background` cuts out the details. */
const SYMBOLS: Record<PinKind, (background: string) => string> = {
  bus: (background) => `
    <rect x="-5.4" y="-6.6" width="10.8" height="11.8" rx="2"/>
    <rect x="-4.5" y="4" width="2.3" height="2.9" rx=".8"/><rect x="2.2" y="4" width="2.3" height="2.9" rx=".8"/>
    <g fill="${background}">
      <rect x="-2.4" y="-5.6" width="4.8" height=".9" rx=".45"/><rect x="-4.2" y="-3.8" width="8.4" height="4.3" rx=".7"/>
      <circle cx="-3.1" cy="2.8" r="1"/><circle cx="3.1" cy="2.8" r="1"/>
    </g>`,
  station: (background) => `
    <path d="M-5 -3.2Q-5 -7 -1.2 -7H1.2Q5 -7 5 -3.2V1.8Q5 4.2 2.6 4.2H-2.6Q-5 4.2 -5 1.8Z"/>
    <path d="M-2.4 4.6L-4 6.9M2.4 4.6L4 6.9M-3.2 6.2H3.2" fill="none" stroke="currentColor" stroke-width="1.1"/>
    <g fill="${background}">
      <path d="M-3.6 -3.2Q-3.6 -4.8 -2 -4.8H2Q3.6 -4.8 3.6 -3.2V-.9H-3.6Z"/>
      <circle cx="-2.5" cy="1.7" r=".95"/><circle cx="2.5" cy="1.7" r=".95"/>
    </g>`,
  parkride: () => `
    <path fill="none" stroke="currentColor" stroke-width="1.45" d="
      M-7.4 3.4V-3.4H-5.6a2 2 0 0 1 0 4H-7.4 M-1.7 .4H1.5M-.1 -1.2V2 M3.8 3.4V-3.4H5.6a1.9 1.9 0 0 1 0 3.8H3.8M5.6 .4L7.6 3.4"/>`,
  car: (background) => `
    <path d="M-6.8 -.4L-5.2 -4.2Q-4.8 -5.2 -3.7 -5.2H3.7Q4.8 -5.2 5.2 -4.2L6.8 -.4V4.6Q6.8 5.4 6 5.4H5Q4.2 5.4 4.2 4.6V3.9H-4.2V4.6Q-4.2 5.4 -5 5.4H-6Q-6.8 5.4 -6.8 4.6Z"/>
    <g fill="${background}">
      <path d="M-4.9 -1.2L-3.9 -3.8H3.9L4.9 -1.2Z"/><circle cx="-4.2" cy="1.3" r="1.1"/><circle cx="4.2" cy="1.3" r="1.1"/>
    </g>`,
};

function drawImage(size: number, content: string): string {
  const viewBox = `${-size / 2} ${-size / 2} ${size} ${size}`;
  return `<svg width="${size}" height="${size}" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}

function drawPin(kind: PinKind, diameter: number, colors: Colors): string {
  const color = colors[PIN_COLOR_TOKENS[kind]];
  const discRadius = diameter / 2 - (diameter === SELECTED_DIAMETER ? 3 : 2);
  return drawImage(
    diameter + 2 * SHADOW_MARGIN,
    `<circle r="${diameter / 2}" fill="${colors.surface}" style="filter: drop-shadow(0 .8px 1px ${colors.scrim}59)"/>
     <circle r="${discRadius}" fill="${color}"/>
     <g transform="scale(${discRadius / 12})" color="${colors.surface}" fill="currentColor">${SYMBOLS[kind](color)}</g>`,
  );
}

/** A pointer that shows from behind a bus stop's pin, and that the map rotates to the stop's bearing. */
function drawBearing(colors: Colors): string {
  return drawImage(
    44,
    `<path d="M-6 -11L0 -19L6 -11Z" fill="${colors.accent}" stroke="${colors.surface}" stroke-width="3" paint-order="stroke"/>`,
  );
}

function listImages(): [name: string, svg: string][] {
  return Object.entries(PALETTE).flatMap(([colorScheme, colors]) => [
    [`bearing-${colorScheme}`, drawBearing(colors)],
    [`car-dimmed-${colorScheme}`, drawPin('car', DIAMETERS.car, { ...colors, 'car-club': colors.outline })],
    ...(Object.keys(DIAMETERS) as PinKind[]).flatMap((kind): [string, string][] => [
      [`${kind}-${colorScheme}`, drawPin(kind, DIAMETERS[kind], colors)],
      [`${kind}-selected-${colorScheme}`, drawPin(kind, SELECTED_DIAMETER, colors)],
    ]),
  ]);
}

async function writeImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: PIN_IMAGE_SCALE });
  for (const [name, svg] of listImages()) {
    await page.setContent(svg);
    await page.locator('svg').screenshot({ path: `assets/pins/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeImages();
