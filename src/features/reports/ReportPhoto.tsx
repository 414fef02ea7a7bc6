import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui';

interface ReportPhotoProps {
  source: ImageSource | undefined;
  /** Omit it where the surrounding element has the label. */
  label?: string;
  /** The size and radius. */
  className: string;
  contentFit?: 'cover' | 'contain';
}

/** Shows an icon until the photo has loaded, and offline. Photos are private, so they are not cached on disk. */
export function ReportPhoto({ source, label, className, contentFit = 'cover' }: ReportPhotoProps) {
  return (
    <View
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={`items-center justify-center overflow-hidden bg-surface-variant ${className}`}
    >
      <Icon name="image-outline" size={24} color="foreground-secondary" />
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
