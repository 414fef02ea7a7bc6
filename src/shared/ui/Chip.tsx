import { Pressable, View } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `checkbox` for a toggle, `radio` for one of a group, `button` for a chip that opens something. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isFloating?: boolean;
}

export function Chip(props: ChipProps) {
  const {
    label,
    onPress,
    role = 'button',
    isSelected = false,
    icon,
    trailingIcon,
    accessibilityLabel,
    isFloating,
  } = props;
  const color = isSelected ? 'background' : 'foreground';
  return (
    // The pill is 38 points high inside a 44-point touch target.
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-[3px] active:opacity-70"
    >
      <View
        className={joinClassNames(
          'min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3 py-1',
          isSelected ? 'border-foreground bg-foreground' : 'border-outline/40 bg-surface',
        )}
        style={isFloating ? { boxShadow: SHADOWS.control } : undefined}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="supportingStrong" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A wrapping group of chips, of which one is chosen. */
export function ChipGroup<Value extends string>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-0.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
