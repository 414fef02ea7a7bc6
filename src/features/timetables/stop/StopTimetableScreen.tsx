import { toTripParams, useTimetables } from '@/features/departures';
import { formatStopDirection, StarButton, useStops } from '@/features/stops';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { joinParts } from '@/shared/text/join-parts';
import { Screen, ScreenHeader, useUpdatedStamp } from '@/shared/ui';

import { MissingTimetableScreen } from '../MissingTimetableScreen';
import { StopTimetable } from './StopTimetable';

export function StopTimetableScreen({ route: { params } }: ScreenProps<'StopTimetable'>) {
  const navigation = useAppNavigation();
  const query = useTimetables();
  const stopsQuery = useStops();
  const stamp = useUpdatedStamp(query.updatedAtMs);
  const stop = stopsQuery.data?.stopsById.get(params.stopId);

  if (!stop || !query.data) {
    return (
      <MissingTimetableScreen subject="stop" query={stopsQuery.data ? query : { ...stopsQuery, data: undefined }} />
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={stop.name}
          subtitle={joinParts(formatStopDirection(stop), stamp)}
          trailing={<StarButton stop={stop} />}
        />
      }
    >
      <StopTimetable
        key={stop.id}
        timetables={query.data}
        stop={stop}
        onDeparturePress={(departure) => navigation.navigate('Trip', toTripParams(departure))}
        onRoutePress={(routeId) => navigation.navigate('RouteTimetable', { routeId, stopId: stop.id })}
      />
    </Screen>
  );
}
