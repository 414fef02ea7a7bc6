import { View } from 'react-native';

import { Notices } from '@/features/feed';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { formatCount } from '@/shared/text/format-count';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { formatDuration, formatSpokenDuration, formatTime } from '@/shared/time/format-time';
import { LiveLabel, RouteBadge, Text } from '@/shared/ui';

import { formatRideName, formatRideStatus, getLegRoute } from '../legs';
import type { Leg, Step } from '../types';
import { UnconfirmedAccessLabel } from '../UnconfirmedAccessLabel';
import { Disclosure } from './Disclosure';
import { StepList } from './StepList';

export function RideDetails({ leg, minutes }: { leg: Leg; minutes: number }) {
  const stops = leg.intermediateStops ?? [];
  const stopCount = formatCount(stops.length + 1, 'stop');
  const summary = joinParts(stopCount, formatDuration(minutes));
  const headsign = `to ${leg.headsign ?? leg.toName}`;
  const status = formatRideStatus(leg);
  const spokenStatus = leg.isLive ? `live, ${status.replace(' min ', ' minutes ')}` : status.toLowerCase();
  const stopIds = [leg.fromStopId, ...stops.map((stop) => stop.stopId), leg.toStopId].filter((id) => id !== undefined);

  return (
    <View className="gap-1 pt-1.5">
      {leg.staysAboard && <Text variant="supportingStrong">Stay on board. It continues as</Text>}
      <View
        accessible
        role="group"
        aria-label={joinSpokenParts(`${formatRideName(leg)} ${headsign}`, spokenStatus)}
        className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
      >
        <View className="shrink flex-row items-center gap-2">
          <RouteBadge {...getLegRoute(leg)} />
          <Text className="shrink">{headsign}</Text>
        </View>
        {leg.isLive ? <LiveLabel text={status} /> : <Text variant="supporting">{status}</Text>}
      </View>
      {stops.length === 0 ? (
        <Text variant="supporting">{summary}</Text>
      ) : (
        <Disclosure summary={summary} spokenSummary={joinSpokenParts(stopCount, formatSpokenDuration(minutes))}>
          {stops.map((stop, index) => (
            <View key={index} accessible className="flex-row items-baseline gap-2.5">
              <Text variant="mono" color="foreground-secondary">
                {formatTime(stop.time)}
              </Text>
              <Text variant="supporting" color="foreground" className="flex-1">
                {stop.name}
              </Text>
            </View>
          ))}
        </Disclosure>
      )}
      {leg.isAccessibilityUnconfirmed && <UnconfirmedAccessLabel />}
      <Notices
        routeNumbers={leg.routeNumber ? [leg.routeNumber] : []}
        stopIds={stopIds}
        at={new Date(leg.start)}
        until={new Date(leg.end)}
        className="pt-1"
      />
    </View>
  );
}

interface StreetLegDetailsProps {
  leg: Leg;
  minutes: number;
  isInitiallyExpanded: boolean;
  onStepPress(step: Step): void;
}

export function StreetLegDetails({ leg, minutes, isInitiallyExpanded, onStepPress }: StreetLegDetailsProps) {
  const verb = leg.mode === 'cycle' ? 'Cycle' : 'Walk';
  return (
    <Disclosure
      summary={joinParts(`${verb} ${formatDuration(minutes)}`, formatDistance(leg.distanceM))}
      spokenSummary={joinSpokenParts(`${verb} ${formatSpokenDuration(minutes)}`, formatSpokenDistance(leg.distanceM))}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <StepList steps={leg.steps} onStepPress={onStepPress} />
    </Disclosure>
  );
}
