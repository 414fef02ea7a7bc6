import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from './Icon';

export interface ToastOptions {
  icon?: IconName;
}

/** Shows a short message at the top of the screen and has screen readers say it. */
export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime: 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}
