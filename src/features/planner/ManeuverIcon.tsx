import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Schema } from '@/shared/api/types';
import type { ColorToken } from '@/shared/theme/palette';
import { useTheme } from '@/shared/theme/ThemeScope';
import { Icon, type IconName } from '@/shared/ui';

/** Ionicons has no turn arrows, so those are paths on a 24-unit grid. */
const SYMBOLS: Record<Schema<'Maneuver'>, { path: string } | { icon: IconName }> = {
  straight: { path: 'M12 21V4M7 9l5-5 5 5' },
  slightLeft: { path: 'M15 21v-7L7 5M7 11V5h6' },
  left: { path: 'M18 21v-8a4 4 0 0 0-4-4H4M9 4 4 9l5 5' },
  sharpLeft: { path: 'M17 21V5L6 16M6 10v6h6' },
  slightRight: { path: 'M9 21v-7l8-9M17 11V5h-6' },
  right: { path: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5' },
  sharpRight: { path: 'M7 21V5l11 11M18 10v6h-6' },
  uTurn: { path: 'M5 21V9a5 5 0 0 1 10 0v9M11 14l4 4 4-4' },
  roundabout: { path: 'M10 22v-5a4.5 4.5 0 1 1 3.2-7.7L20 3M15 3h5v5' },
  depart: { icon: 'navigate-outline' },
  steps: { icon: 'footsteps' },
  dismount: { icon: 'walk' },
  remount: { icon: 'bicycle' },
  arrive: { icon: 'flag' },
  board: { icon: 'enter-outline' },
  stayAboard: { icon: 'repeat' },
  alight: { icon: 'exit-outline' },
};

interface ManeuverIconProps {
  maneuver: Schema<'Maneuver'>;
  size: number;
  color?: ColorToken;
}

export function ManeuverIcon({ maneuver, size, color = 'foreground' }: ManeuverIconProps) {
  const { colors } = useTheme();
  const symbol = SYMBOLS[maneuver];
  if ('icon' in symbol) return <Icon name={symbol.icon} size={size} color={color} />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={symbol.path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
