import { useMemo } from 'react';
import { View } from 'react-native';

import type { Stop } from '@/features/stops';
import { DeferredUpdates, QueryView, SkeletonRows } from '@/shared/ui';

import { DepartureList } from './DepartureList';
import { FallbackBanner } from './FallbackBanner';
import type { Departure } from './types';
import { useDepartures } from './useDepartures';

interface StopDeparturesProps {
  stop: Stop;
  limit?: number;
  onDeparturePress(departure: Departure): void;
}

/** One stop's next departures in every state, for use inside a sheet or a card. */
export function StopDepartures({ stop, limit = 5, onDeparturePress }: StopDeparturesProps) {
  const stops = useMemo(() => [stop], [stop]);
  const query = useDepartures(stops, { limit });
  return (
    <DeferredUpdates>
      <QueryView
        query={query}
        isPlain
        skeleton={<SkeletonRows rowCount={limit} label="Loading departures" />}
        failed={{ title: 'Departures unavailable' }}
      >
        {(departuresByStopId) => (
          <View>
            <FallbackBanner query={query} />
            <DepartureList
              departures={departuresByStopId.get(stop.id)}
              nowMs={query.nowMs}
              onDeparturePress={onDeparturePress}
            />
          </View>
        )}
      </QueryView>
    </DeferredUpdates>
  );
}
