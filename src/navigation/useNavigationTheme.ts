import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/shared/theme/ThemeScope';

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors['outline-variant'],
        notification: colors.error,
      },
    }),
    [scheme, colors],
  );
}
