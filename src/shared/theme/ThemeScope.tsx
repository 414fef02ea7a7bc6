import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import { parseHexColor } from './color';
import { PALETTE, type Colors, type ColorScheme } from './palette';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

function createVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([token, hex]) => [`--color-${token}`, parseHexColor(hex).join(' ')]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: createVariables(PALETTE.light), dark: createVariables(PALETTE.dark) };

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: PALETTE.light },
  dark: { scheme: 'dark', colors: PALETTE.dark },
};

const ThemeContext = createContext(THEMES.light);

/** A view whose descendants take their colour classes and `useTheme` values from `scheme`. */
export function ThemeScope({ scheme, style, ...viewProps }: ViewProps & { scheme: ColorScheme }) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View {...viewProps} style={[VARIABLES[scheme], style]} />
    </ThemeContext>
  );
}

/** Colour values for what a class cannot style: icons, SVG, maps and navigation. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
