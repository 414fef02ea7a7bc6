/** Font family names as registered by `useAppFonts`. */
export const FONT_FAMILIES = {
  serif: 'CormorantGaramond_600SemiBold',
  'serif-italic': 'CormorantGaramond_500Medium_Italic',
  sans: 'Jost_400Regular',
  'sans-medium': 'Jost_500Medium',
  'sans-semibold': 'Jost_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

/** Font size and line height in points. */
export const TEXT_SIZES = {
  'tab-title': [40, 44],
  title: [28, 32],
  'compact-title': [22, 26],
  subtitle: [19, 24],
  display: [32, 38],
  figure: [22, 28],
  body: [16, 22],
  supporting: [14, 19],
  caption: [12, 16],
  mono: [13, 22],
  label: [11, 18],
} as const;
