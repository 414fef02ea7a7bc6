import { useTimetables } from '@/features/departures';
import { useStops } from '@/features/stops';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { joinParts } from '@/shared/text/join-parts';
import { RouteBadge, Screen, ScreenHeader, showToast, useUpdatedStamp } from '@/shared/ui';

import { MissingTimetableScreen } from '../MissingTimetableScreen';
import { formatRouteTitle } from '../route-labels';
import { RouteTimetableView } from './RouteTimetableView';

export function RouteTimetableScreen({ route: { params } }: ScreenProps<'RouteTimetable'>) {
  const navigation = useAppNavigation();
  const query = useTimetables();
  const catalogue = useStops().data;
  const stamp = useUpdatedStamp(query.updatedAtMs);
  const route = query.data?.routes.find(({ id }) => id === params.routeId);
  if (!query.data || !route) return <MissingTimetableScreen subject="route" query={query} />;

  function openStop(gtfsStopId: string) {
    const stop =
      catalogue?.stopsById.get(gtfsStopId) ??
      catalogue?.stops.find(({ boardingStopIds }) => boardingStopIds.includes(gtfsStopId));
    if (stop) navigation.navigate('StopTimetable', { stopId: stop.id });
    else showToast('That stop is outside the covered area');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={formatRouteTitle(route)}
          subtitle={joinParts(route.operator, stamp)}
          trailing={<RouteBadge number={route.number} color={route.color} mode={route.mode} />}
        />
      }
    >
      <RouteTimetableView
        key={route.id}
        calendar={query.data.calendar}
        route={route}
        stopId={params.stopId}
        onStopPress={openStop}
      />
    </Screen>
  );
}
