import { View } from 'react-native';

import { getRouteLineColor, type RouteAppearance } from '@/shared/theme/route-color';
import { useTheme } from '@/shared/theme/ThemeScope';
import { joinClassNames, Text } from '@/shared/ui';

import type { TripStopDisplay } from './trip-display';

interface StopTimelineProps {
  stops: TripStopDisplay[];
  route: RouteAppearance;
  /** The traveller's stop. Earlier ones are muted. */
  selectedIndex?: number;
}

const TIME_COLORS = { live: 'success', scheduled: 'foreground', cancelled: 'foreground-secondary' } as const;

/** Time, rail and name for each stop of a trip. */
export function StopTimeline({ stops, route, selectedIndex = 0 }: StopTimelineProps) {
  const { colors } = useTheme();
  const getRailColor = (index: number) =>
    index < selectedIndex ? colors['outline-variant'] : getRouteLineColor(route, colors);

  return (
    <View role="list">
      {stops.map((stop, index) => {
        const isLast = index === stops.length - 1;
        const isKeyStop = index === selectedIndex || isLast;
        return (
          <View key={index} accessible role="listitem" aria-label={stop.spokenLabel} className="flex-row gap-3">
            <View className="pb-1">
              <Text
                variant="mono"
                color={TIME_COLORS[stop.status]}
                className={stop.status === 'cancelled' ? 'line-through' : undefined}
              >
                {stop.time}
              </Text>
              {isKeyStop && stop.replacedTime && (
                <Text variant="mono" color="foreground-secondary" className="-mt-1 line-through">
                  {stop.replacedTime}
                </Text>
              )}
            </View>
            <View className="w-4 items-center">
              {index > 0 && (
                <View className="absolute top-0 h-3 w-1" style={{ backgroundColor: getRailColor(index - 1) }} />
              )}
              {!isLast && (
                <View className="absolute bottom-0 top-3 w-1" style={{ backgroundColor: getRailColor(index) }} />
              )}
              <View
                className={joinClassNames(
                  'rounded-full bg-surface',
                  isKeyStop ? 'mt-[3px] h-4 w-4 border-[3px]' : 'mt-[5px] h-3 w-3 border-2',
                )}
                style={{ borderColor: isKeyStop ? colors.foreground : getRailColor(index) }}
              />
            </View>
            <View className={joinClassNames('flex-1', !isLast && 'min-h-11 pb-3')}>
              <Text
                variant={isKeyStop ? 'strong' : 'body'}
                color={index < selectedIndex ? 'foreground-secondary' : 'foreground'}
              >
                {stop.name}
              </Text>
              {stop.note && (
                <Text variant="supporting" color={stop.status === 'cancelled' ? 'error' : undefined}>
                  {stop.note}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
