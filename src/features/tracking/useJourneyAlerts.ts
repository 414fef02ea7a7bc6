import { useEffect } from 'react';

import { joinSpokenParts } from '@/shared/text/join-parts';
import { playWarningHaptic, useAnnouncement } from '@/shared/ui';

import type { Guidance } from './guidance/guidance';
import type { Disruption } from './progress/forecast';

/** Plays once for each new `eventKey`. */
function useWarningHaptic(eventKey: string | undefined) {
  useEffect(() => {
    if (eventKey) playWarningHaptic();
  }, [eventKey]);
}

/** Announces each new instruction, but not each change of distance, and vibrates for what cannot wait. */
export function useJourneyAlerts(guidance: Guidance | undefined, disruption: Disruption | undefined) {
  const { instruction, alert } = guidance ?? {};
  useAnnouncement(joinSpokenParts(alert === 'alighting' && 'Your stop is next', instruction));
  useWarningHaptic(alert && `${alert} ${instruction}`);
  useWarningHaptic(disruption && `${disruption.kind} ${disruption.ride.index}`);
}
