import { View } from 'react-native';

import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { formatArrivalTime, formatDuration, formatInlineDate, formatSpokenDuration } from '@/shared/time/format-time';
import { getLondonDate, HOUR_MS, MINUTE_MS } from '@/shared/time/london-time';
import { Text } from '@/shared/ui';

import { needsReplan, type JourneyState } from './progress/journey-state';

/** A nearer arrival needs no day, even when it is after midnight. */
const MIN_DATED_DURATION_MS = 6 * HOUR_MS;

function describeSummary(state: JourneyState) {
  const { route, progress, forecast, nowMs } = state;
  const remainingM = route.lengthM - progress.offsetM;
  const [distance, spokenDistance] = [
    `${formatDistance(remainingM)} to go`,
    `${formatSpokenDistance(remainingM)} to go`,
  ];
  // The forecast assumes that the traveller follows the plan.
  if (needsReplan(state)) return { title: 'Arrival unknown', detail: distance, spokenDetail: spokenDistance };

  const { arrivalMs } = forecast;
  const title = `Arrive ${formatArrivalTime(arrivalMs)}`;
  if (arrivalMs - nowMs >= MIN_DATED_DURATION_MS) {
    const day = formatInlineDate(getLondonDate(arrivalMs), nowMs);
    return { title: `${title} ${day}`, detail: distance, spokenDetail: spokenDistance };
  }
  const minutes = Math.max(1, Math.ceil((arrivalMs - nowMs) / MINUTE_MS));
  return {
    title,
    detail: joinParts(formatDuration(minutes), distance),
    spokenDetail: joinSpokenParts(formatSpokenDuration(minutes), spokenDistance),
  };
}

export function JourneySummary({ state }: { state: JourneyState }) {
  const { title, detail, spokenDetail } = describeSummary(state);
  return (
    <View accessible role="group" aria-label={joinSpokenParts(title, spokenDetail)} className="flex-1">
      <Text variant="figure">{title}</Text>
      <Text variant="supporting">{detail}</Text>
    </View>
  );
}
