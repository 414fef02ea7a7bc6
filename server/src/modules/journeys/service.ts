import type { AppContext } from '../../context.js';
import { planCycleJourneys } from './cycle-service.js';
import { assertRequestRules } from './request-rules.js';
import type { JourneyRequest, JourneyResponse } from './schemas.js';
import { planTransitOptions } from './transit-options.js';

export function planJourneys({ clock, regionStore, liveStore }: AppContext, request: JourneyRequest): JourneyResponse {
  const region = regionStore.getRegion();
  const nowMs = clock.now().getTime();
  const whenMs = request.when === undefined ? nowMs : Date.parse(request.when);
  assertRequestRules(request, region.boundary, whenMs, nowMs);

  if (request.mode === 'cycle') return { options: planCycleJourneys(region, request, whenMs) };
  return planTransitOptions({ region, liveUpdates: liveStore.getLiveUpdates(), request, whenMs, nowMs });
}
