import { Pressable, View } from 'react-native';

import { formatPlatform, formatVehicleName, getDepartureKey, type Departure } from '@/features/departures';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { formatTime } from '@/shared/time/format-time';
import { Card, DividedList, RouteBadge, Section, Text } from '@/shared/ui';

import type { HourGroup } from './stop-timetable';

interface HourCardProps {
  group: HourGroup;
  nextDeparture: Departure | undefined;
  onDeparturePress(departure: Departure): void;
}

export function HourCard({ group, nextDeparture, onDeparturePress }: HourCardProps) {
  return (
    <View className="px-5 pb-1.5">
      <Section title={`${group.hour}:00 to ${group.hour}:59`}>
        <Card padding="rows">
          <DividedList>
            {group.departures.map((departure) => (
              <TimetableRow
                key={getDepartureKey(departure)}
                departure={departure}
                isNext={departure === nextDeparture}
                onPress={onDeparturePress}
              />
            ))}
          </DividedList>
        </Card>
      </Section>
    </View>
  );
}

function TimetableRow({
  departure,
  isNext,
  onPress,
}: {
  departure: Departure;
  isNext: boolean;
  onPress(departure: Departure): void;
}) {
  const time = formatTime(departure.scheduled);
  const platform = formatPlatform(departure);
  return (
    <Pressable
      role="button"
      aria-label={joinSpokenParts(
        time,
        `${formatVehicleName(departure)} to ${departure.destination}`,
        platform,
        isNext && 'next',
      )}
      onPress={() => onPress(departure)}
      className="min-h-12 flex-row flex-wrap items-center gap-x-3 py-2 active:opacity-60"
    >
      <Text variant="mono" color={isNext ? 'accent' : 'foreground'}>
        {time}
      </Text>
      <RouteBadge number={departure.routeNumber} color={departure.routeColor} mode={departure.mode} />
      <Text variant={isNext ? 'strong' : 'body'} className="shrink grow basis-20">
        {joinParts(departure.destination, platform)}
      </Text>
      {isNext && (
        <Text variant="label" color="accent">
          Next
        </Text>
      )}
    </Pressable>
  );
}
