import { View } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { Text } from './Text';

const TONES = {
  neutral: { className: 'bg-surface-variant', color: 'foreground-secondary' },
  success: { className: 'bg-success/15', color: 'success' },
  warning: { className: 'bg-warning-container', color: 'warning' },
  error: { className: 'bg-error/10', color: 'error' },
  info: { className: 'bg-info/15', color: 'info' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;

export function StatusPill({ label, tone }: { label: string; tone: Tone }) {
  const { className, color } = TONES[tone];
  return (
    <View className={`rounded-full px-2.5 py-0.5 ${className}`}>
      <Text variant="supportingStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}
