export const SCREEN_MARGIN = 20;

export const RADII = { badge: 9, tile: 14, field: 16, card: 22, sheet: 28 } as const;

/** For the `boxShadow` style, which renders identically on iOS and Android. */
export const SHADOWS = {
  card: '0 4px 14px rgba(35, 25, 16, 0.05)',
  control: '0 1px 3px rgba(35, 25, 16, 0.14)',
  floating: '0 4px 16px rgba(35, 25, 16, 0.16), 0 0 0 1px rgba(147, 133, 111, 0.4)',
  sheet: '0 -6px 24px rgba(35, 25, 16, 0.14), 0 0 0 1px rgba(147, 133, 111, 0.24)',
} as const;
