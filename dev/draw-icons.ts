// Draws the app's icons and the web pages'. Run `npx tsx dev/draw-icons.ts` after changing the logo or its colours.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment';
import { LOGO } from '../src/shared/theme/logo';
import { PALETTE } from '../src/shared/theme/palette';

const IMAGE_SIZE = 1024;
/** Android's launchers may crop an adaptive icon to the central two thirds. */
const ADAPTIVE_ICON_SCALE = 2 / 3;

const { accent, background } = PALETTE.light;
const { cx, cy, r, strokeWidth } = LOGO.stop;

const MARK = `
  <g fill="none" stroke="${background}" stroke-linecap="round">
    <path d="${LOGO.routePath}" stroke-width="${LOGO.strokeWidth}"/>
    <circle cx="${cx}" cy="${cy}" r="${r}" stroke-width="${strokeWidth}"/>
  </g>`;

const drawTile = (radius: number) => `<rect width="100%" height="100%" rx="${radius}" fill="${accent}"/>`;

const IMAGES = {
  icon: drawTile(0) + MARK,
  'adaptive-icon': `<g transform-origin="center" transform="scale(${ADAPTIVE_ICON_SCALE})">${MARK}</g>`,
  splash: drawTile(LOGO.cornerRadius) + MARK,
};

function createSvg(content: string): string {
  const viewBox = `0 0 ${LOGO.size} ${LOGO.size}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" viewBox="${viewBox}">${content}</svg>\n`;
}

async function writeImages() {
  writeFileSync('server/web/static/icon.svg', createSvg(IMAGES.splash));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(createSvg(content));
    await page.locator('svg').screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeImages();
