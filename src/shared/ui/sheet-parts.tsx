import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { SHADOWS } from '../theme/metrics';

export const SHEET_HANDLE_HEIGHT = 24;

/** The library makes a sheet one "adjustable" element by default, which hides its content from VoiceOver. */
export const SHEET_ACCESSIBILITY_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-sheet bg-surface" style={[style, { boxShadow: SHADOWS.sheet }]} />;
}

export function SheetHandle() {
  return (
    <View className="items-center justify-center" style={{ height: SHEET_HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-outline/50" />
    </View>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}
