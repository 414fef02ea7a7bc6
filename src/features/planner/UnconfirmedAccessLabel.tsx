import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

import { UNCONFIRMED_ACCESS_TEXT } from './option-text';

export function UnconfirmedAccessLabel() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="help-circle-outline" size={16} color="warning" />
      <Text variant="supporting" color="warning" className="shrink">
        {UNCONFIRMED_ACCESS_TEXT}
      </Text>
    </View>
  );
}
