import { getEpochMs, MINUTE_MS } from '@/shared/time/london-time';

import { isRide } from '../legs';
import type { JourneyOption, JourneyRequest } from '../types';

/** A "leave now" option starts at the time of the request, and stays comparable until the next refresh. */
const DEPARTURE_GRACE_MS = 2 * MINUTE_MS;

interface TagRule {
  label: string;
  /** Lower is better. */
  getScore(option: JourneyOption): number;
  /** How far ahead of every other option the best one must be. */
  minLead: number;
}

const ARRIVES_FIRST: TagRule = {
  label: 'Arrives first',
  getScore: (option) => getEpochMs(option.arriveAt),
  minLead: 1,
};
const LEAVES_LAST: TagRule = { label: 'Leaves last', getScore: (option) => -getEpochMs(option.departAt), minLead: 1 };

const OTHER_RULES: TagRule[] = [
  { label: 'Least walking', getScore: (option) => option.walkM, minLead: 50 },
  { label: 'Fewest changes', getScore: (option) => (option.legs.some(isRide) ? option.changes : Infinity), minLead: 1 },
  { label: 'Shortest journey', getScore: (option) => option.durationMin, minLead: 2 },
];

/** Options on an earlier or later page than the requested time allows earn no tag. */
function isWithinRequest(option: JourneyOption, { when, whenType }: JourneyRequest, nowMs: number): boolean {
  const whenMs = getEpochMs(when ?? nowMs);
  return whenType === 'arrive'
    ? getEpochMs(option.arriveAt) <= whenMs
    : getEpochMs(option.departAt) > whenMs - DEPARTURE_GRACE_MS;
}

/** At most one tag for each option, by option id. A tag is given only to a clear winner. */
export function assignTags(options: JourneyOption[], request: JourneyRequest, nowMs: number): Map<string, string> {
  const candidates = options.filter((option) => isWithinRequest(option, request, nowMs));
  const tags = new Map<string, string>();

  for (const { label, getScore, minLead } of [
    request.whenType === 'arrive' ? LEAVES_LAST : ARRIVES_FIRST,
    ...OTHER_RULES,
  ]) {
    const [best, runnerUp] = candidates
      .filter((option) => Number.isFinite(getScore(option)))
      .sort((first, second) => getScore(first) - getScore(second));
    if (best && runnerUp && getScore(runnerUp) - getScore(best) >= minLead && !tags.has(best.id))
      tags.set(best.id, label);
  }
  return tags;
}
