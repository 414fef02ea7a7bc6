import { Pressable, View } from 'react-native';

import { usePlacePicker, useSavedPlacePicker, useSavedPlaces, type PlaceChoice } from '@/features/places';
import { SHADOWS } from '@/shared/theme/metrics';
import { Icon, IconButton, Text, showToast } from '@/shared/ui';

const SHORTCUTS = [
  { kind: 'home', icon: 'home-outline', planLabel: 'Plan a journey home', savedMessage: 'Home saved' },
  { kind: 'work', icon: 'briefcase-outline', planLabel: 'Plan a journey to work', savedMessage: 'Work saved' },
] as const;

/** "Where to?", with shortcuts that plan to Home and Work, or ask for them the first time. */
export function DestinationBar({ onPlanTo }: { onPlanTo(destination: PlaceChoice): void }) {
  const { requestPlace } = usePlacePicker();
  const savedPlaces = useSavedPlaces();
  const chooseSavedPlace = useSavedPlacePicker();

  async function searchDestination() {
    const place = await requestPlace({ title: 'Where to?', hasCurrentLocation: false });
    if (place) onPlanTo(place);
  }

  async function openShortcut({ kind, savedMessage, icon }: (typeof SHORTCUTS)[number]) {
    const savedPlace = savedPlaces[kind];
    if (savedPlace) return onPlanTo(savedPlace);
    if (await chooseSavedPlace(kind)) showToast(savedMessage, { icon });
  }

  return (
    <View className="mx-4 flex-row items-center rounded-full bg-surface pr-2" style={{ boxShadow: SHADOWS.floating }}>
      <Pressable
        role="button"
        aria-label="Where to?"
        onPress={() => void searchDestination()}
        className="min-h-[54px] flex-1 flex-row items-center gap-3 pl-5 active:opacity-60"
      >
        <Icon name="search" />
        <Text color="foreground-secondary" className="shrink">
          Where to?
        </Text>
      </Pressable>
      {SHORTCUTS.map((shortcut) => (
        <IconButton
          key={shortcut.kind}
          variant="plain"
          icon={shortcut.icon}
          label={savedPlaces[shortcut.kind] ? shortcut.planLabel : `Set ${shortcut.kind}`}
          onPress={() => void openShortcut(shortcut)}
        />
      ))}
    </View>
  );
}
