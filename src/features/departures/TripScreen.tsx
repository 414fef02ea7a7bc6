import { useState } from 'react';
import { View } from 'react-native';

import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/shared/text/format-count';
import { joinParts } from '@/shared/text/join-parts';
import { formatRelativeDate } from '@/shared/time/format-time';
import { getLondonDate } from '@/shared/time/london-time';
import {
  Banner,
  Button,
  Card,
  Divider,
  LiveLabel,
  QueryView,
  RefreshButton,
  RouteBadge,
  Screen,
  ScreenHeader,
  SkeletonRows,
  Text,
} from '@/shared/ui';

import { formatPunctuality, formatVehicleName } from './departure-display';
import { FallbackBanner } from './FallbackBanner';
import { StopTimeline } from './StopTimeline';
import { describeTripStops } from './trip-display';
import type { TripDetail } from './types';
import { useTrip } from './useTrip';

export function TripScreen({ route: { params } }: ScreenProps<'Trip'>) {
  const navigation = useAppNavigation();
  const query = useTrip(params);
  const trip = query.data;
  const selectedStop = trip?.stops[params.stopPosition];
  const dayText = selectedStop && formatRelativeDate(getLondonDate(selectedStop.scheduledDeparture), query.nowMs);

  return (
    <Screen
      header={
        <ScreenHeader
          title={trip ? `To ${trip.headsign}` : 'Stops and times'}
          subtitle={joinParts(trip?.operator, dayText)}
          trailing={<RefreshButton onRefresh={query.refetch} />}
        />
      }
      footer={
        trip && (
          <Button
            variant="secondary"
            icon="time-outline"
            label="Full timetable"
            onPress={() =>
              navigation.navigate('RouteTimetable', { routeId: params.routeId, stopId: selectedStop?.stopId })
            }
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={
          <Card>
            <SkeletonRows rowCount={7} label="Loading stops" />
          </Card>
        }
      >
        {(loadedTrip) => (
          <>
            <FallbackBanner query={query} />
            {loadedTrip.isCancelled && <Banner tone="error" message={`This ${loadedTrip.mode} is cancelled.`} />}
            <TripCard trip={loadedTrip} stopPosition={params.stopPosition} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function TripCard({ trip, stopPosition }: { trip: TripDetail; stopPosition: number }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const firstPosition = isExpanded ? 0 : stopPosition;
  const stop = trip.stops[stopPosition];
  const punctuality = stop?.expectedDeparture && formatPunctuality(stop.scheduledDeparture, stop.expectedDeparture);
  const route = { number: trip.routeNumber, color: trip.routeColor };

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <RouteBadge {...route} mode={trip.mode} />
        <Text variant="strong" className="grow">
          {formatVehicleName(trip)}
        </Text>
        {punctuality ? (
          <LiveLabel text={joinParts('Live', punctuality.toLowerCase())} />
        ) : (
          <Text variant="supporting" color={trip.isCancelled ? 'error' : undefined}>
            {trip.isCancelled ? 'Cancelled' : 'Scheduled'}
          </Text>
        )}
      </View>
      <Divider />
      {stopPosition > 0 && (
        <Button
          variant="quiet"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Hide earlier stops' : formatCount(stopPosition, 'earlier stop')}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-2"
        />
      )}
      <StopTimeline
        stops={describeTripStops(trip).slice(firstPosition)}
        route={route}
        selectedIndex={stopPosition - firstPosition}
      />
    </Card>
  );
}
