import { View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextVariant } from './Text';

/** Text that comes from live data, marked by an icon as well as by colour. */
export function LiveLabel({ text, variant = 'supportingStrong' }: { text: string; variant?: TextVariant }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="radio-outline" size={16} color="success" />
      <Text variant={variant} color="success" className="shrink">
        {text}
      </Text>
    </View>
  );
}
