import { memo } from 'react';
import { View } from 'react-native';

import { formatVehicleName, type RouteTimetable } from '@/features/departures';
import { formatStopDirection, STOP_TYPE_ICONS, STOP_TYPE_NAMES, type Stop } from '@/features/stops';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import { Divider, ListRow, RouteBadge, Section } from '@/shared/ui';

import { formatRouteDescription } from './route-labels';
import type { SearchItem } from './useTimetableSearch';

interface SearchResultRowProps {
  item: SearchItem;
  onRoutePress(route: RouteTimetable): void;
  onStopPress(stop: Stop): void;
}

export const SearchResultRow = memo(function SearchResultRow({
  item,
  onRoutePress,
  onStopPress,
}: SearchResultRowProps) {
  if (item.type === 'heading') {
    return (
      <View className="pt-3">
        <Section title={item.id} />
      </View>
    );
  }
  return (
    <>
      {item.type === 'route' ? (
        <RouteRow route={item.route} onPress={onRoutePress} />
      ) : (
        <StopRow stop={item.stop} onPress={onStopPress} />
      )}
      <Divider />
    </>
  );
});

function RouteRow({ route, onPress }: { route: RouteTimetable; onPress(route: RouteTimetable): void }) {
  const description = formatRouteDescription(route);
  return (
    <ListRow
      leading={
        <View className="min-w-13">
          <RouteBadge number={route.number} color={route.color} mode={route.mode} />
        </View>
      }
      title={description}
      subtitle={route.operator}
      accessibilityLabel={joinSpokenParts(
        formatVehicleName({ mode: route.mode, routeNumber: route.number }),
        description,
        route.operator,
      )}
      onPress={() => onPress(route)}
    />
  );
}

function StopRow({ stop, onPress }: { stop: Stop; onPress(stop: Stop): void }) {
  return (
    <ListRow
      icon={STOP_TYPE_ICONS[stop.type]}
      title={stop.name}
      subtitle={joinParts(formatStopDirection(stop) ?? STOP_TYPE_NAMES[stop.type], stop.locality)}
      onPress={() => onPress(stop)}
    />
  );
}
