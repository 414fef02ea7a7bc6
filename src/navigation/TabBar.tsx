import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, Pressable, View } from 'react-native';

import { Icon, Text, type IconName } from '@/shared/ui';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  MapTab: { selected: 'map', unselected: 'map-outline' },
  PlanTab: { selected: 'navigate', unselected: 'navigate-outline' },
  TimetablesTab: { selected: 'time', unselected: 'time-outline' },
  ServicesTab: { selected: 'grid', unselected: 'grid-outline' },
  MoreTab: { selected: 'ellipsis-horizontal-circle', unselected: 'ellipsis-horizontal-circle-outline' },
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline-variant bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const label = descriptors[route.key]?.options.title;
        const icons = TAB_ICONS[route.name as keyof TabParams];
        const color = isSelected ? 'accent' : 'foreground-secondary';

        function selectTab() {
          // The tab's stack listens for this event, and returns to its first screen if it is already shown.
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Pressable
            key={route.key}
            // iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
          >
            <Icon name={isSelected ? icons.selected : icons.unselected} size={23} color={color} />
            {/* As in the system's tab bar, labels keep their size, and a long press magnifies them. */}
            <Text
              variant="supportingStrong"
              color={color}
              allowFontScaling={false}
              style={{ fontSize: 12, lineHeight: 16 }}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
