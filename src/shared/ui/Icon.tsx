import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeScope';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or row that contains it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconTile({ name, color }: Omit<IconProps, 'size'>) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-tile bg-surface-variant">
      <Icon name={name} color={color} />
    </View>
  );
}
