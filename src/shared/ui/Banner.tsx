import { View } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  warning: { className: 'bg-warning-container', color: 'warning', icon: 'warning-outline' },
  error: { className: 'bg-error/10', color: 'error', icon: 'alert-circle-outline' },
  info: { className: 'bg-info/10', color: 'info', icon: 'information-circle-outline' },
  success: { className: 'bg-success/10', color: 'success', icon: 'checkmark-circle-outline' },
  neutral: { className: 'bg-surface-variant', color: 'foreground', icon: 'information-circle-outline' },
  offline: { className: 'bg-foreground', color: 'background', icon: 'cloud-offline-outline' },
} satisfies Record<string, { className: string; color: ColorToken; icon: IconName }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Not for the `offline` tone, on which a link has too little contrast. */
  action?: { label: string; onPress(): void };
  /** Whether screen readers say it when it appears. The default is true for `error` and `offline`. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  tone = 'warning',
  icon,
  action,
  isAnnounced = tone === 'error' || tone === 'offline',
}: BannerProps) {
  const style = TONES[tone];
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-tile px-3.5 ${style.className}`}
    >
      <View className="min-h-11 grow basis-44 flex-row items-center gap-2.5 py-2.5">
        <Icon name={icon ?? style.icon} size={18} color={style.color} />
        <Text variant="supporting" color={style.color} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
    </View>
  );
}
