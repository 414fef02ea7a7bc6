import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { formatStopDirection, formatStopLabel, StarButton, STOP_TYPE_NAMES, type Stop } from '@/features/stops';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { Card, DeferredUpdates, Divider, QueryView, SkeletonRows, Text } from '@/shared/ui';

import { DepartureList } from './DepartureList';
import { FallbackBanner } from './FallbackBanner';
import type { Departure } from './types';
import { useDepartures } from './useDepartures';

const DEPARTURES_PER_STOP = 3;

interface StopBoardsProps {
  stops: readonly Stop[];
  /** Each card shows its stop's distance from this point. */
  origin?: Coordinate;
  startMs?: number;
  /** False when boards above these already say that times are scheduled. */
  hasFallbackBanner?: boolean;
  onStopPress(stop: Stop): void;
  onDeparturePress(departure: Departure): void;
}

/** A card of next departures for each stop. */
export function StopBoards({ stops, hasFallbackBanner = true, ...props }: StopBoardsProps) {
  const batches = useMemo(() => {
    const batchSize = DOMAIN_RULES.departures.maxStopCount;
    return Array.from({ length: Math.ceil(stops.length / batchSize) }, (_, index) =>
      stops.slice(index * batchSize, (index + 1) * batchSize),
    );
  }, [stops]);
  return (
    <View className="gap-3">
      {batches.map((batch, index) => (
        <StopBoardBatch key={index} {...props} stops={batch} hasFallbackBanner={hasFallbackBanner && index === 0} />
      ))}
    </View>
  );
}

/** As many stops as one request may name. */
function StopBoardBatch({ stops, origin, startMs, hasFallbackBanner, onStopPress, onDeparturePress }: StopBoardsProps) {
  const query = useDepartures(stops, { limit: DEPARTURES_PER_STOP, startMs });
  const cards = stops.map((stop) => (
    <Card key={stop.id} padding="rows">
      <StopHeading stop={stop} distanceM={origin && computeDistanceM(origin, stop)} onPress={onStopPress} />
      <Divider />
      {query.data ? (
        <DepartureList departures={query.data.get(stop.id)} nowMs={query.nowMs} onDeparturePress={onDeparturePress} />
      ) : (
        <SkeletonRows rowCount={DEPARTURES_PER_STOP} label="Loading departures" />
      )}
    </Card>
  ));
  return (
    <>
      {hasFallbackBanner && <FallbackBanner query={query} />}
      <DeferredUpdates>
        <QueryView query={query} skeleton={cards} failed={{ title: 'Departures unavailable' }}>
          {() => cards}
        </QueryView>
      </DeferredUpdates>
    </>
  );
}

function StopHeading({ stop, distanceM, onPress }: { stop: Stop; distanceM?: number; onPress(stop: Stop): void }) {
  const hasDistance = distanceM !== undefined;
  return (
    <View className="-mr-2 flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={joinSpokenParts(formatStopLabel(stop), hasDistance && `${formatSpokenDistance(distanceM)} away`)}
        onPress={() => onPress(stop)}
        className="flex-1 pb-2.5 pt-3 active:opacity-60"
      >
        <Text variant="label">{joinParts(STOP_TYPE_NAMES[stop.type], hasDistance && formatDistance(distanceM))}</Text>
        <Text variant="title">{stop.name}</Text>
        {stop.directionLabel && <Text variant="supporting">{formatStopDirection(stop)}</Text>}
      </Pressable>
      <StarButton stop={stop} variant="plain" />
    </View>
  );
}
