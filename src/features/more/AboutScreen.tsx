import Constants from 'expo-constants';
import { View } from 'react-native';

import { apiClient } from '@/shared/api/client';
import { usePlatform, useRegion } from '@/shared/platform/PlatformProvider';
import { Card, DividedList, Icon, ListRow, Screen, ScreenHeader, Section, Text, Wordmark } from '@/shared/ui';

const TYPEFACE_CREDIT = 'Set in Cormorant Garamond, Jost and JetBrains Mono, under the SIL Open Font License';

export function AboutScreen() {
  const { name, councilName, attributions } = useRegion();
  const { openInAppBrowser } = usePlatform();
  const openServerPage = (path: string) => openInAppBrowser(apiClient.getUri({ url: path }));
  const externalIcon = <Icon name="open-outline" size={16} color="foreground-secondary" />;
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <View className="items-center gap-1 pb-3 pt-2">
        <Wordmark />
        <Text variant="subtitle" className="text-center">
          Getting about {name}.
        </Text>
        <Text variant="supporting" className="pt-1 text-center">
          From {councilName}
        </Text>
        {version ? <Text variant="label">Version {version}</Text> : null}
      </View>
      <Card padding="rows">
        <DividedList>
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy notice"
            subtitle="What we keep, and why"
            trailing={externalIcon}
            onPress={() => openServerPage('/privacy')}
          />
          <ListRow
            icon="accessibility-outline"
            title="Accessibility statement"
            subtitle="What works, and what doesn't yet"
            trailing={externalIcon}
            onPress={() => openServerPage('/accessibility')}
          />
        </DividedList>
      </Card>
      <Section title="Data credits">
        <Card className="gap-2.5">
          {[...attributions, TYPEFACE_CREDIT].map((credit) => (
            <Text key={credit} variant="supporting">
              {credit}
            </Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
