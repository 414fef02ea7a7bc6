import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { MINUTE_MS } from '@/shared/time/london-time';
import { useNow } from '@/shared/time/useNow';
import { Icon, IconButton, Text } from '@/shared/ui';

import { hasExpired, useActiveJourney } from './active-journey';

/** The way back into a journey that was left without ending it. It sits on the tab bar, and is otherwise absent. */
export function ResumeJourneyBar() {
  const navigation = useAppNavigation();
  const nowMs = useNow(MINUTE_MS);
  const { activeJourney, clearJourney } = useActiveJourney();
  if (!activeJourney || hasExpired(activeJourney, nowMs)) return null;

  const { option, request } = activeJourney;
  return (
    <ThemeScope scheme="dark">
      <View className="flex-row items-center bg-surface-variant pr-2">
        <Pressable
          role="button"
          aria-label={`Resume journey to ${request.to.label}`}
          onPress={() => navigation.navigate('Tracking', { option, request })}
          className="flex-1 flex-row items-center gap-3 py-2 pl-5 active:opacity-60"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-accent">
            <Icon name="navigate" size={18} color="background" />
          </View>
          <View className="flex-1">
            <Text variant="label" color="accent" numberOfLines={1}>
              Resume journey
            </Text>
            <Text variant="strong" numberOfLines={1}>
              To {request.to.label}
            </Text>
          </View>
        </Pressable>
        <IconButton icon="close" label="End journey" variant="plain" onPress={clearJourney} />
      </View>
    </ThemeScope>
  );
}
