import { expect, type Page } from '@playwright/test';

import { addDays, getLondonDate, getLondonEpochMs, getWeekdayIndex } from '@/shared/time/london-time';

import type { AppDriver } from './fixtures';

/** Sets the phone's clock to 08:42 on the next Tuesday, so that timetable screens do not depend on the hour. */
export async function setClockToNextTuesday(page: Page) {
  const today = getLondonDate(Date.now());
  await page.clock.install({ time: getLondonEpochMs(addDays(today, 8 - getWeekdayIndex(today)), '08:42') });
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
