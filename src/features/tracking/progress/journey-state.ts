import type { Forecast } from './forecast';
import { isOffRoute, type Progress } from './progress';
import type { RideStatuses } from './ride-status';
import type { TrackedRoute } from './tracked-route';

/** Everything that the screen shows is a pure function of this. */
export interface JourneyState {
  route: TrackedRoute;
  progress: Progress;
  statuses: RideStatuses;
  forecast: Forecast;
  nowMs: number;
}

export function needsReplan({ progress, forecast, nowMs }: JourneyState): boolean {
  return forecast.disruption !== undefined || isOffRoute(progress, nowMs);
}
