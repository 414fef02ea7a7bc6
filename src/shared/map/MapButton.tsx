import { ActivityIndicator, View } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeScope';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface MapButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isBusy?: boolean;
  onPress(): void;
}

/** A button for MapView's `controls`. */
export function MapButton({ isBusy, ...buttonProps }: MapButtonProps) {
  const { colors } = useTheme();
  if (!isBusy) return <IconButton {...buttonProps} variant="floating" />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={buttonProps.label}
      className="h-11 w-11 items-center justify-center rounded-full bg-surface"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}
