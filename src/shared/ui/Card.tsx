import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../theme/metrics';
import { ThemeScope } from '../theme/ThemeScope';
import { joinClassNames } from './class-names';

const PADDING_CLASS_NAMES = { regular: 'p-4', rows: 'px-4 py-0.5', none: 'overflow-hidden' };

interface CardProps {
  children: ReactNode;
  /** `rows` suits a list of ListRow; `none` clips edge-to-edge content to the corners. */
  padding?: keyof typeof PADDING_CLASS_NAMES;
  className?: string;
  /** Makes the card one element for screen readers. */
  accessibilityLabel?: string;
  /** Outlines a pressable card that is the current choice. */
  isSelected?: boolean;
  onPress?(): void;
}

export function Card({ children, padding = 'regular', className, accessibilityLabel, isSelected, onPress }: CardProps) {
  const cardClassName = joinClassNames(
    'rounded-card border bg-surface',
    isSelected ? 'border-foreground' : 'border-outline-variant',
    PADDING_CLASS_NAMES[padding],
    className,
  );
  const style = { boxShadow: SHADOWS.card };
  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className={`${cardClassName} active:opacity-70`}
        style={style}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      className={cardClassName}
      style={style}
    >
      {children}
    </View>
  );
}

/** The card for what is happening now. Its content uses the dark theme in both themes. */
export function DarkCard({ children, className }: Pick<CardProps, 'children' | 'className'>) {
  return (
    <ThemeScope scheme="dark">
      <View className={joinClassNames('rounded-card border border-outline-variant bg-surface p-5', className)}>
        {children}
      </View>
    </ThemeScope>
  );
}
