import { useMemo, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { GRACE_MS, type Departure, type Timetables } from '@/features/departures';
import { Notices } from '@/features/feed';
import type { Stop } from '@/features/stops';
import { formatLongDate, formatShortDate } from '@/shared/time/format-time';
import { getLondonDate, getLondonEpochMs, type LocalDate } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Button, Chip, StateCard, Text } from '@/shared/ui';

import { DateStepper } from './DateStepper';
import { HourCard } from './HourCard';
import { filterRoutes, findNextRunningDate, groupByHour, listDayDepartures, listRouteFilters } from './stop-timetable';

interface StopTimetableProps {
  timetables: Timetables;
  stop: Stop;
  onDeparturePress(departure: Departure): void;
  onRoutePress(routeId: string): void;
}

export function StopTimetable({ timetables, stop, onDeparturePress, onRoutePress }: StopTimetableProps) {
  const nowMs = useNow();
  const today = getLondonDate(nowMs);
  const [chosenDate, setDate] = useState(today);
  // The screen can stay open past midnight.
  const date = chosenDate < today ? today : chosenDate;
  const [filterLabel, setFilterLabel] = useState<string>();
  const [hasEarlierDepartures, setHasEarlierDepartures] = useState(false);

  const filters = useMemo(() => listRouteFilters(timetables, stop), [timetables, stop]);
  const filter = filters.find(({ label }) => label === filterLabel);
  const filteredTimetables = useMemo(() => filterRoutes(timetables, filter), [timetables, filter]);
  const departures = useMemo(() => listDayDepartures(filteredTimetables, stop, date), [filteredTimetables, stop, date]);

  const nextIndex =
    date === today ? departures.findIndex(({ scheduled }) => Date.parse(scheduled) >= nowMs - GRACE_MS) : -1;
  const nextDeparture = departures[nextIndex];
  const firstIndex = hasEarlierDepartures ? 0 : Math.max(nextIndex, 0);
  const groups = useMemo(() => groupByHour(departures.slice(firstIndex)), [departures, firstIndex]);
  const filteredRouteId = filteredTimetables.routes.length === 1 ? filteredTimetables.routes[0]?.id : undefined;

  const header = (
    <View className="gap-2 pt-1">
      <View className="px-5">
        <DateStepper date={date} nowMs={nowMs} onChange={setDate} />
      </View>
      {filters.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label="Route" className="flex-row gap-2 px-5">
            <Chip role="radio" label="All routes" isSelected={!filter} onPress={() => setFilterLabel(undefined)} />
            {filters.map(({ label }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={label === filter?.label}
                onPress={() => setFilterLabel(label)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      <View className="gap-2 px-5">
        <Notices
          routeNumbers={(filter ? [filter] : filters).map(({ label }) => label)}
          stopIds={[stop.id, ...stop.boardingStopIds]}
          at={date === today ? undefined : new Date(getLondonEpochMs(date, '00:00'))}
          until={new Date(getLondonEpochMs(date, '23:59'))}
        />
        {filteredRouteId && (
          <Button
            variant="secondary"
            icon="grid-outline"
            label="Full route timetable"
            onPress={() => onRoutePress(filteredRouteId)}
          />
        )}
        {firstIndex > 0 && (
          <Button variant="quiet" icon="arrow-up" label="Earlier today" onPress={() => setHasEarlierDepartures(true)} />
        )}
      </View>
    </View>
  );

  return (
    <FlatList
      data={groups}
      keyExtractor={({ hour }) => `${date} ${hour}`}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={5}
      renderItem={({ item }) => (
        <HourCard group={item} nextDeparture={nextDeparture} onDeparturePress={onDeparturePress} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        groups.length === 0 ? (
          <NoDepartures nextDate={findNextRunningDate(filteredTimetables, stop, date)} onDateChange={setDate} />
        ) : null
      }
      ListFooterComponent={
        groups.length > 0 ? (
          <Text variant="supporting" className="px-5 pb-6 pt-2">
            These are scheduled times. Tap one to see its stops and any live times.
          </Text>
        ) : null
      }
    />
  );
}

function NoDepartures({
  nextDate,
  onDateChange,
}: {
  nextDate: LocalDate | undefined;
  onDateChange(date: LocalDate): void;
}) {
  return (
    <View className="px-5 pt-2">
      <StateCard
        icon="calendar-outline"
        title="No departures"
        message={
          nextDate
            ? `The next ones are on ${formatLongDate(nextDate)}.`
            : 'Nothing later is timetabled to leave from here. Try a stop close by.'
        }
        action={
          nextDate
            ? {
                label: `Show ${formatShortDate(nextDate)}`,
                variant: 'secondary',
                onPress: () => onDateChange(nextDate),
              }
            : undefined
        }
      />
    </View>
  );
}
