import { Pressable, View } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  isFloating?: boolean;
}

/** Segments share the width, and wrap onto further rows when large text does not fit. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isFloating } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] bg-surface-variant p-0.5"
      style={isFloating ? { boxShadow: SHADOWS.floating } : undefined}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foreground' : 'foreground-secondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="max-w-full grow p-0.5 active:opacity-70"
            style={{ minWidth: isFloating ? 80 : `${Math.floor(90 / options.length)}%` }}
          >
            <View
              className={joinClassNames(
                'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full px-2.5 py-1',
                isSelected ? 'bg-surface-selected' : 'bg-transparent',
              )}
              style={isSelected ? { boxShadow: SHADOWS.control } : undefined}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="supportingStrong" color={color} className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
