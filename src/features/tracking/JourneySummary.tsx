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
  // An arrival time would assume that the traveller can follow the plan.
  if (needsReplan(state)) return { title: distance, spokenLabel: spokenDistance };

  const { arrivalMs } = forecast;
  const title = `Arrive ${formatArrivalTime(arrivalMs)}`;
  if (arrivalMs - nowMs >= MIN_DATED_DURATION_MS) {
    const day = formatInlineDate(getLondonDate(arrivalMs), nowMs);
    return { title: `${title} ${day}`, detail: distance, spokenLabel: joinSpokenParts(title, day, spokenDistance) };
  }
  const minutes = Math.max(1, Math.ceil((arrivalMs - nowMs) / MINUTE_MS));
  return {
    title,
    detail: joinParts(formatDuration(minutes), distance),
    spokenLabel: joinSpokenParts(title, formatSpokenDuration(minutes), spokenDistance),
  };
}

export function JourneySummary({ state }: { state: JourneyState }) {
  const { title, detail, spokenLabel } = describeSummary(state);
  return (
    <View accessible role="group" aria-label={spokenLabel} className="flex-1">
      <Text variant="figure">{title}</Text>
      {detail ? <Text variant="supporting">{detail}</Text> : null}
    </View>
  );
}
