import { View } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import { IconButton } from '../ui/IconButton';

export function ZoomButtons({ onZoom }: { onZoom(zoomStep: number): void }) {
  return (
    <View className="items-center rounded-full bg-surface" style={{ boxShadow: SHADOWS.floating }}>
      <IconButton icon="add" label="Zoom in" variant="plain" onPress={() => onZoom(1)} />
      <View className="h-px w-6 bg-outline-variant" />
      <IconButton icon="remove" label="Zoom out" variant="plain" onPress={() => onZoom(-1)} />
    </View>
  );
}
