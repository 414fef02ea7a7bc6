import { DOMAIN_RULES } from '../../domain-rules.js';
import { createRuleError } from '../../http/problem.js';
import { SECONDS_PER_DAY } from '../../routing/transit/calendar.js';
import type { PageBoundary } from '../../routing/transit/journey-pages.js';

export interface PageCursor {
  boundary: PageBoundary;
  /** The first page's requested time, in epoch seconds. It keeps a search for "now" still while it is paged. */
  requestedTime: number;
}

const CURSOR_PATTERN = /^(earlier|later)\.(\d{1,11})\.(\d{1,11})$/;
const MAX_DISTANCE_FROM_NOW_SECONDS = 2 * DOMAIN_RULES.journey.maxFutureDays * SECONDS_PER_DAY;

export function encodeCursor({ boundary, requestedTime }: PageCursor): string {
  return `${boundary.side}.${boundary.time}.${requestedTime}`;
}

export function decodeCursor(text: string, nowSeconds: number): PageCursor {
  const [, side, ...digits] = CURSOR_PATTERN.exec(text) ?? [];
  const times = digits.map(Number);
  if (!side || times.some((time) => Math.abs(time - nowSeconds) > MAX_DISTANCE_FROM_NOW_SECONDS)) {
    throw createRuleError(
      'cursor',
      'invalid_cursor',
      'cursor is not the earlierCursor or laterCursor of a recent response',
    );
  }
  return { boundary: { side: side === 'later' ? 'later' : 'earlier', time: times[0] }, requestedTime: times[1] };
}
