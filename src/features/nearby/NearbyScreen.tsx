import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { StopBoards, toTripParams, type Departure } from '@/features/departures';
import type { Stop } from '@/features/stops';
import { openTab, useAppNavigation } from '@/navigation/routes';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { joinParts } from '@/shared/text/join-parts';
import { formatDateTime } from '@/shared/time/format-time';
import { useNow } from '@/shared/time/useNow';
import {
  Button,
  Card,
  Chip,
  OfflineState,
  QueryView,
  RefreshButton,
  Screen,
  ScreenHeader,
  Section,
  SkeletonRows,
  StateCard,
} from '@/shared/ui';

import { LocationPrompt } from './LocationPrompt';
import { formatRadius, NEARBY_RADIUS_M, WIDE_RADIUS_M } from './nearby-stops';
import { StartTimeSheet } from './StartTimeSheet';
import { useNearby } from './useNearby';

const STOPS_PER_PAGE = 10;

export function NearbyScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const model = useNearby();
  const [chosenMs, setChosenMs] = useState<number>();
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  const startMs = chosenMs !== undefined && chosenMs > nowMs ? chosenMs : undefined;
  const timeText = startMs === undefined ? undefined : formatDateTime(startMs, nowMs);
  const subtitle = joinParts(`Within ${formatRadius(model.nearby?.radiusM ?? NEARBY_RADIUS_M)}`, timeText ?? 'now');

  if (!isOnline) {
    return (
      <Screen header={<ScreenHeader title="Nearby" subtitle={subtitle} />}>
        <OfflineState
          message="Timetables still work without a signal."
          action={{ label: 'Open timetables', onPress: () => openTab(navigation, 'Timetables') }}
        />
      </Screen>
    );
  }

  const boardProps = {
    origin: model.origin,
    startMs,
    onStopPress: (stop: Stop) => navigation.navigate('StopTimetable', { stopId: stop.id }),
    onDeparturePress: (departure: Departure) => navigation.navigate('Trip', toTripParams(departure)),
  };
  return (
    <Screen
      header={
        <ScreenHeader title="Nearby" subtitle={subtitle} trailing={<RefreshButton onRefresh={model.refresh} />} />
      }
      onRefresh={model.refresh}
    >
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          icon="time-outline"
          trailingIcon="chevron-down"
          label={timeText ?? 'Now'}
          accessibilityLabel={`${timeText ?? 'Now'}, change time`}
          isSelected={timeText !== undefined}
          onPress={() => setIsChoosingTime(true)}
        />
        {model.pickedPoint && (
          <Chip
            icon="location"
            trailingIcon="close"
            label={model.pickedPoint.label}
            accessibilityLabel={`${model.pickedPoint.label}, use my location instead`}
            isSelected
            onPress={model.selectCurrentLocation}
          />
        )}
        {model.origin && !model.pickedPoint && (
          <Chip icon="location-outline" label="Somewhere else" onPress={model.pickPoint} />
        )}
      </View>
      {model.starredStops.length > 0 && (
        <>
          <Section title="Starred">
            <StopBoards {...boardProps} stops={model.starredStops} />
          </Section>
          <Section title="Other stops nearby" />
        </>
      )}
      <NearbyStops model={model} boardProps={boardProps} />
      {isChoosingTime && (
        <StartTimeSheet
          startMs={startMs}
          onClose={() => setIsChoosingTime(false)}
          onChoose={(timeMs) => {
            setChosenMs(timeMs);
            setIsChoosingTime(false);
          }}
        />
      )}
    </Screen>
  );
}

interface NearbyStopsProps {
  model: ReturnType<typeof useNearby>;
  boardProps: Omit<Parameters<typeof StopBoards>[0], 'stops'>;
}

function NearbyStops({ model, boardProps }: NearbyStopsProps) {
  const { location, nearby, starredStops } = model;
  const [stopCount, setStopCount] = useState(STOPS_PER_PAGE);
  const otherStops = useMemo(
    () => nearby?.stops.filter((stop) => !starredStops.includes(stop)) ?? [],
    [nearby, starredStops],
  );
  const visibleStops = useMemo(() => otherStops.slice(0, stopCount), [otherStops, stopCount]);

  if (!model.origin && !location.isLocating && location.status && location.status !== 'inside') {
    return (
      <LocationPrompt
        failure={location.status}
        onPickPoint={model.pickPoint}
        onRequestLocation={model.selectCurrentLocation}
      />
    );
  }

  const skeleton = [0, 1].map((index) => (
    <Card key={index}>
      <SkeletonRows label="Finding stops nearby" />
    </Card>
  ));
  return (
    <QueryView query={{ ...model.stopsQuery, data: nearby }} skeleton={skeleton}>
      {({ stops }) =>
        stops.length === 0 ? (
          <StateCard
            icon="bus-outline"
            title="No stops nearby"
            message={`There are no stops within ${formatRadius(WIDE_RADIUS_M)} of here.`}
            action={{ label: 'Pick another point', variant: 'secondary', onPress: model.pickPoint }}
          />
        ) : (
          <>
            <StopBoards {...boardProps} stops={visibleStops} hasFallbackBanner={starredStops.length === 0} />
            {otherStops.length > stopCount && (
              <Button
                variant="secondary"
                label="Show more stops"
                onPress={() => setStopCount(stopCount + STOPS_PER_PAGE)}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
