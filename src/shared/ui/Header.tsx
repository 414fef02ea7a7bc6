import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { overlayStyles } from './overlay-styles';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The title of a tab's first screen. It scrolls with the content, so make it the first child of Screen. */
export function TabHeader({ title, subtitle, trailing }: HeaderProps) {
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-5">
      <View className="flex-1 gap-0.5">
        <Text variant="tabTitle" role="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="subtitle">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

function BackButton({ variant }: { variant?: 'floating' }) {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" variant={variant} onPress={() => navigation.goBack()} />;
}

/** About as many characters as fit on one line at the full size. */
const MAX_FULL_SIZE_TITLE_LENGTH = 22;

/** The fixed header of a pushed screen. Pass it as Screen's `header`. */
export function ScreenHeader({ title, subtitle, trailing }: HeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <BackButton />
      <View className="flex-1">
        {/* The padding keeps descenders from being clipped. */}
        <Text
          variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'compactTitle' : 'title'}
          role="heading"
          numberOfLines={2}
          className="-mb-1 pb-1"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export const FLOATING_HEADER_HEIGHT = 68;

/** A back button, and `children` at the right, over a map that fills the screen. */
export function FloatingHeader({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 flex-row items-center justify-between gap-3 px-4"
      style={[overlayStyles.passThrough, { top: insets.top + 12 }]}
    >
      <BackButton variant="floating" />
      {children}
    </View>
  );
}
