import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { useTheme } from '../theme/ThemeScope';
import { joinClassNames } from './class-names';

interface VariantStyle {
  className: string;
  color?: ColorToken;
  /** Text that is already large grows less, as it does in the system's own text styles. */
  maxScale?: number;
}

const VARIANTS = {
  tabTitle: { className: 'font-serif text-tab-title', maxScale: 1.4 },
  title: { className: 'font-serif text-title', maxScale: 1.5 },
  compactTitle: { className: 'font-serif text-compact-title', maxScale: 1.5 },
  subtitle: { className: 'font-serif-italic text-subtitle', color: 'foreground-secondary', maxScale: 1.5 },
  display: { className: 'font-sans-medium text-display', maxScale: 1.5 },
  figure: { className: 'font-sans-medium text-figure', maxScale: 1.7 },
  strong: { className: 'font-sans-medium text-body' },
  body: { className: 'font-sans text-body' },
  supporting: { className: 'font-sans text-supporting', color: 'foreground-secondary' },
  supportingStrong: { className: 'font-sans-medium text-supporting' },
  // For text that has no room to grow: the map's credit, and labels that repeat what larger text says.
  caption: { className: 'font-sans text-caption', color: 'foreground-secondary', maxScale: 1.1 },
  badge: { className: 'font-sans-semibold text-body' },
  label: { className: 'font-mono text-label uppercase tracking-[1.2px]', color: 'foreground-secondary' },
  mono: { className: 'font-mono text-mono' },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color, className, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const variantStyle: VariantStyle = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.maxScale ?? 2}
      {...textProps}
      className={joinClassNames(variantStyle.className, className)}
      style={[styles.liningNumerals, { color: colors[color ?? variantStyle.color ?? 'foreground'] }, style]}
    />
  );
}

const styles = StyleSheet.create({ liningNumerals: { fontVariant: ['lining-nums'] } });
