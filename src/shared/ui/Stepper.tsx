import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** A plural noun: "Passengers". */
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  function changeValue(newValue: number) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label}, ${newValue}`);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink">
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="supporting">{hint}</Text> : null}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          label={`Fewer ${label.toLowerCase()}`}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="figure" className="min-w-8 text-center">
          {value}
        </Text>
        <IconButton
          icon="add"
          label={`More ${label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}
