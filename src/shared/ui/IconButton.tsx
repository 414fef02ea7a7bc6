import { Pressable } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASS_NAMES = {
  outlined: 'border border-outline-variant bg-surface',
  filled: 'bg-surface-variant',
  floating: 'bg-surface',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outlined', color, isDisabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASS_NAMES[variant],
        isDisabled && 'opacity-40',
      )}
      style={variant === 'floating' ? { boxShadow: SHADOWS.floating } : undefined}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
