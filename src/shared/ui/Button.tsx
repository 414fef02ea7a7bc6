import { ActivityIndicator, Pressable } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeScope';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-[50px] bg-foreground px-5', color: 'background' },
  secondary: { className: 'min-h-[50px] bg-surface-variant px-5', color: 'foreground' },
  destructive: { className: 'min-h-[50px] bg-error/10 px-5', color: 'error' },
  quiet: { className: 'min-h-11 px-3', color: 'foreground-secondary' },
  link: { className: 'min-h-11 min-w-11', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers; it should contain `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Adds the shadow of a control over a map. */
  isFloating?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, accessibilityLabel, isDisabled, isLoading, isFloating } = props;
  const { colors } = useTheme();
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        className,
        isDisabled && 'opacity-40',
        props.className,
      )}
      style={isFloating ? { boxShadow: SHADOWS.floating } : undefined}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
