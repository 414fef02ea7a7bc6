import { Pressable, View } from 'react-native';

import { LiveLabel, RouteBadge, Text } from '@/shared/ui';

import { describeDeparture, formatPlatform, type DepartureDisplay } from './departure-display';
import type { Departure } from './types';

interface DepartureRowProps {
  departure: Departure;
  nowMs: number;
  onPress(departure: Departure): void;
}

export function DepartureRow({ departure, nowMs, onPress }: DepartureRowProps) {
  const display = describeDeparture(departure, nowMs);
  const platform = formatPlatform(departure);
  return (
    <Pressable
      role="button"
      aria-label={display.spokenLabel}
      onPress={() => onPress(departure)}
      className="min-h-14 flex-row flex-wrap items-center justify-end gap-x-3 py-2 active:opacity-60"
    >
      <RouteBadge number={departure.routeNumber} color={departure.routeColor} mode={departure.mode} />
      <View className="shrink grow basis-24">
        <Text variant="strong" numberOfLines={2}>
          {departure.destination}
        </Text>
        <Text variant="supporting">
          <StatusText display={display} />
          {platform && ` · ${platform}`}
        </Text>
      </View>
      <View className="items-end">
        <TimeText display={display} />
        {display.dayText && <Text variant="supporting">{display.dayText}</Text>}
      </View>
    </Pressable>
  );
}

function StatusText({ display: { status, change } }: { display: DepartureDisplay }) {
  if (status === 'scheduled') return 'Scheduled';
  if (status === 'cancelled') {
    return (
      <Text variant="supporting" color="error">
        Cancelled
      </Text>
    );
  }
  if (!change) return 'Live · on time';
  return (
    <>
      {'Live · '}
      <Text variant="supporting" className="line-through">
        {change.scheduledTime}
      </Text>{' '}
      {change.expectedTime}
    </>
  );
}

function TimeText({ display: { status, timeText } }: { display: DepartureDisplay }) {
  if (status === 'live') return <LiveLabel text={timeText} variant="strong" />;
  if (status === 'scheduled') return <Text variant="strong">{timeText}</Text>;
  return (
    <Text variant="strong" color="foreground-secondary" className="line-through">
      {timeText}
    </Text>
  );
}
