import { addDays, getLondonDate, getLondonEpochMs, getWeekdayIndex } from '@/shared/time/london-time';

/** 08:42 on the next Tuesday, when every daytime route runs. */
export function getNextTuesdayMorningMs(): number {
  const today = getLondonDate(Date.now());
  return getLondonEpochMs(addDays(today, 8 - getWeekdayIndex(today)), '08:42');
}

// Computed once, by Playwright's main process. Its workers inherit the variable.
if (process.env.E2E_DAYTIME && !process.env.E2E_API_URL)
  process.env.CLOCK_OFFSET_MS ??= String(getNextTuesdayMorningMs() - Date.now());

/** How far the clocks of the server and the simulated phone are ahead of the system's. */
export const CLOCK_OFFSET_MS = Number(process.env.CLOCK_OFFSET_MS ?? 0);

export function getNowMs(): number {
  return Date.now() + CLOCK_OFFSET_MS;
}
