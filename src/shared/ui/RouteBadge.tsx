import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { getRouteColor, getRouteTextColor, type RouteAppearance } from '../theme/route-color';
import { Text } from './Text';

interface RouteBadgeProps extends RouteAppearance {
  /** Chooses the icon that stands in for a missing number. */
  mode?: 'bus' | 'train';
}

export function RouteBadge({ number, color, mode = 'bus' }: RouteBadgeProps) {
  const backgroundColor = getRouteColor({ number, color });
  const textColor = getRouteTextColor(backgroundColor);
  return (
    <View
      className="min-h-7 min-w-[42px] max-w-32 items-center justify-center rounded-badge px-1.5"
      style={{ backgroundColor }}
    >
      {number ? (
        <Text variant="badge" numberOfLines={1} style={{ color: textColor }}>
          {number}
        </Text>
      ) : (
        <Ionicons aria-hidden name={mode} size={17} color={textColor} />
      )}
    </View>
  );
}
