import { createCurrentLocationChoice, toJourneyPoint } from '@/features/places';
import type { JourneyRequest } from '@/features/planner';
import { getElement } from '@/shared/collections/get-element';
import { convertPolyline } from '@/shared/geo/coordinate';

import type { JourneyState } from '../progress/journey-state';
import { isOffRoute } from '../progress/progress';

export interface Replan {
  label: string;
  request: JourneyRequest;
}

/** Keeps the destination and the preferences. A passenger whose later ride has failed plans from their next change. */
export function buildReplan(original: JourneyRequest, { progress, forecast, nowMs }: JourneyState): Replan {
  const { phase, currentLeg, currentLegEndMs, disruption } = forecast;
  const request: JourneyRequest = { ...original, when: undefined, whenType: 'depart', cursor: undefined };

  if (phase === 'riding' && disruption && disruption.ride !== currentLeg && !isOffRoute(progress, nowMs)) {
    const { toName, toStopId, polyline } = currentLeg.leg;
    const from = { ...getElement(convertPolyline(polyline.slice(-1)), 0), label: toName, stopId: toStopId };
    return {
      label: `Plan again from ${toName}`,
      request: { ...request, from, when: new Date(currentLegEndMs).toISOString() },
    };
  }

  const from = progress.fix ? toJourneyPoint(createCurrentLocationChoice(progress.fix)) : original.from;
  return { label: 'Plan again from here', request: { ...request, from } };
}
