import { Pressable, View } from 'react-native';

import { CURRENT_LOCATION_LABEL } from '@/features/places';
import { Card, Divider, Icon, IconButton, Text } from '@/shared/ui';

import type { Endpoints } from './usePlanForm';

const FIELD_TEXT = {
  from: { label: 'From', placeholder: 'Choose a start' },
  to: { label: 'To', placeholder: 'Choose a destination' },
};

interface EndpointsCardProps {
  endpoints: Endpoints;
  onChoose(name: keyof Endpoints): void;
  onSwap(): void;
}

export function EndpointsCard({ endpoints, onChoose, onSwap }: EndpointsCardProps) {
  function renderField(name: keyof Endpoints) {
    const { label, placeholder } = FIELD_TEXT[name];
    const endpoint = endpoints[name];
    const text = endpoint === 'currentLocation' ? CURRENT_LOCATION_LABEL : endpoint?.label;
    return (
      <Pressable
        role="button"
        aria-label={`${label}, ${text ?? placeholder}`}
        onPress={() => onChoose(name)}
        className="min-h-16 flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        <View className="w-5 items-center">
          {name === 'from' ? (
            <View className="h-3.5 w-3.5 rounded-full border-[3px] border-foreground" />
          ) : (
            <Icon name="location" size={19} color="accent" />
          )}
        </View>
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          <Text variant={text ? 'strong' : 'body'} color={text ? 'foreground' : 'foreground-secondary'}>
            {text ?? placeholder}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Card padding="rows" className="flex-row items-center gap-3">
      <View className="flex-1">
        {renderField('from')}
        <Divider />
        {renderField('to')}
      </View>
      <IconButton icon="swap-vertical" label="Swap start and destination" onPress={onSwap} />
    </Card>
  );
}
