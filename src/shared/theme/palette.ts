/** The single source of colour values. Plain data with no imports, so that build tools can read it too. */

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FBF7EF',
  surface: '#FFFFFF',
  'surface-variant': '#F2EBDD',
  'surface-selected': '#FFFFFF',
  'outline-variant': '#E6DDCD',
  outline: '#93856F',
  foreground: '#231910',
  'foreground-secondary': '#6B5E52',
  accent: '#A64B28',
  success: '#2F6B45',
  'success-muted': '#94A487',
  warning: '#855600',
  'warning-container': '#F9EDD2',
  error: '#9F1D35',
  info: '#3D5F82',
  'park-and-ride': '#6B4E8A',
  'car-club': '#1F6F73',
  position: '#2B6FD6',
  scrim: '#17110C',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  background: '#17110C',
  surface: '#231B14',
  'surface-variant': '#30261D',
  'surface-selected': '#524333',
  'outline-variant': '#3D3226',
  outline: '#82735F',
  foreground: '#F2EBDD',
  'foreground-secondary': '#B9AC97',
  accent: '#E39B78',
  success: '#86C79B',
  'success-muted': '#6C7F63',
  warning: '#E5B85C',
  'warning-container': '#3A2C14',
  error: '#F2909F',
  info: '#93B6DB',
  'park-and-ride': '#BFA3DE',
  'car-club': '#7CC6C9',
  position: '#4C8DF0',
  scrim: '#000000',
};

export const PALETTE: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

const lightMapColors = {
  land: '#F4EEE1',
  greenSpace: '#DCE3C8',
  water: '#BCD2DA',
  building: '#E7DDCA',
  roadCasing: '#DDD1BA',
  minorRoad: '#FFFFFF',
  majorRoad: '#F6DFB4',
  railway: '#A89B86',
};

export type MapColors = typeof lightMapColors;

export const MAP_PALETTE: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    land: '#1E1711',
    greenSpace: '#232A1C',
    water: '#1B2C35',
    building: '#2A2118',
    roadCasing: '#17110C',
    minorRoad: '#3D3226',
    majorRoad: '#5C4930',
    railway: '#6B5E52',
  },
};

/** Assigned to routes whose feed has no `route_color`. */
export const ROUTE_COLORS = [
  '#A64B28',
  '#3D5F82',
  '#2F6B45',
  '#6B4E8A',
  '#1F6F73',
  '#855600',
  '#9C3565',
  '#4F5B23',
] as const;

/** The candidates for text on a route colour. Pure black and white guarantee 4.5:1 on any colour. */
export const ROUTE_TEXT_COLORS = { light: '#FFFFFF', dark: '#000000' } as const;
