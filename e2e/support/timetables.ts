import { expect, type Page } from '@playwright/test';

import { getNextTuesdayMorningMs } from './clock';
import type { AppDriver } from './fixtures';

/** Sets the phone's clock to 08:42 on the next Tuesday, so that timetable screens do not depend on the hour. */
export async function setClockToNextTuesday(page: Page) {
  await page.clock.install({ time: getNextTuesdayMorningMs() });
}

export async function searchTimetables(app: AppDriver, page: Page, text: string) {
  await app.openTab('Timetables');
  await page.getByRole('searchbox', { name: 'Route number or stop name' }).fill(text);
}

export async function waitForTimetableDownload(page: Page) {
  await expect
    .poll(() => page.evaluate(() => ['cache:timetable', 'cache:stops'].every((key) => localStorage.getItem(key))))
    .toBe(true);
}
