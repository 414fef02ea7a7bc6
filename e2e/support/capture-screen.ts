import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getNowMs } from './clock';
import { waitForMap } from './map';

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { ...STANDARD_PHONE, colorScheme: 'light', hasLargeText: false },
  dark: { ...STANDARD_PHONE, colorScheme: 'dark', hasLargeText: false },
  narrow: { ...SMALL_PHONE, colorScheme: 'light', hasLargeText: false },
  'large-text': { ...STANDARD_PHONE, colorScheme: 'light', hasLargeText: true },
} as const;

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const SELECTED_VARIANT_NAMES = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SETTLE_ATTEMPTS = 8;

async function setSafeAreaInsets(page: Page, insets: Variant['insets']) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Gives the page the phone's safe areas and the server's time, before the app loads. */
export async function prepareCapture(page: Page) {
  await setSafeAreaInsets(page, STANDARD_PHONE.insets);
  await page.clock.setSystemTime(getNowMs());
}

async function applyVariant(page: Page, { colorScheme, viewport, insets, hasLargeText }: Variant) {
  await setSafeAreaInsets(page, insets);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => window.updateDeviceSettings(changes), { hasLargeText });
}

/** Sheets give no signal when they stop moving, so this waits for two identical frames. */
async function captureSettledFrame(page: Page, filePath: string) {
  let previousFrame: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(350);
    // Inside the loop, because a screen can mount its map, or move it, after the first attempt.
    if (await page.getByTestId('map').filter({ visible: true }).count()) await waitForMap(page);
    const frame = await page.screenshot({ path: filePath });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
  );
}

/** Saves `<name>.<variant>.png` for each variant in SCREENSHOT_VARIANTS (default: all), and checks each with axe. */
export async function captureScreen(page: Page, name: string) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (!SELECTED_VARIANT_NAMES.includes(variantName)) continue;
    await applyVariant(page, variant);
    await captureSettledFrame(page, path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`));
    expect.soft(await listAccessibilityViolations(page), `axe violations on ${name}.${variantName}`).toEqual([]);
  }
  await applyVariant(page, VARIANTS.light);
}
