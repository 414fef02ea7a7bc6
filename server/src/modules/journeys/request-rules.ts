import { DOMAIN_RULES } from '../../domain-rules.js';
import { computeDistanceM, containsCoordinate, type Boundary } from '../../geo/index.js';
import { createRuleError } from '../../http/problem.js';
import type { JourneyRequest } from './schemas.js';

const { minSeparationM, maxPastMinutes, maxFutureDays } = DOMAIN_RULES.journey;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

export function assertRequestRules(
  { from, to }: JourneyRequest,
  boundary: Boundary,
  whenMs: number,
  nowMs: number,
): void {
  for (const [field, point] of Object.entries({ from, to })) {
    if (!containsCoordinate(boundary, point)) {
      throw createRuleError(field, 'outside_region', `${field} is outside the region's boundary`);
    }
  }
  if (computeDistanceM(from, to) < minSeparationM) {
    throw createRuleError('to', 'points_too_close', `from and to must be at least ${minSeparationM} m apart`);
  }
  if (whenMs < nowMs - maxPastMinutes * MS_PER_MINUTE || whenMs > nowMs + maxFutureDays * MS_PER_DAY) {
    const detail = `when must be between ${maxPastMinutes} minutes ago and ${maxFutureDays} days ahead`;
    throw createRuleError('when', 'time_out_of_range', detail);
  }
}
