import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SHADOWS } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastOptions } from './toast';

function renderToast({ text1, props, isVisible }: ToastConfigParams<ToastOptions>) {
  // The library keeps a dismissed toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View className="w-full px-4">
      <View
        role="alert"
        className="min-h-14 flex-row items-center gap-3 rounded-[28px] bg-foreground px-5 py-3"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name={props.icon ?? 'information-circle-outline'} color="background" />
        <Text variant="strong" color="background" className="flex-1">
          {text1}
        </Text>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast, success: () => null };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}
