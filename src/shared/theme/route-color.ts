import { computeContrastRatio, mixColors } from './color';
import { PALETTE, ROUTE_COLORS, ROUTE_TEXT_COLORS, type Colors } from './palette';

const MIN_GRAPHIC_CONTRAST = 3;

export interface RouteAppearance {
  /** Absent or empty for a route with no number, as most trains are. */
  number?: string;
  /** The GTFS colour as `#RRGGBB`. */
  color?: string;
}

/** The GTFS colour, or one derived from the route number, which is stable between timetable exports. */
export function getRouteColor({ number, color }: RouteAppearance): string {
  if (color) return color;
  if (!number) return PALETTE.light.info;
  const hash = [...number].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521, 0);
  return ROUTE_COLORS[hash % ROUTE_COLORS.length] ?? ROUTE_COLORS[0];
}

export function getRouteTextColor(routeColor: string): string {
  const { light, dark } = ROUTE_TEXT_COLORS;
  return computeContrastRatio(routeColor, light) >= 4.5 ? light : dark;
}

/** The route colour for a map line or timeline rail, tinted just enough to be visible on the theme's surface. */
export function getRouteLineColor(route: RouteAppearance, colors: Colors): string {
  const candidates = [0, 0.15, 0.3, 0.45].map((fraction) =>
    mixColors(getRouteColor(route), colors.foreground, fraction),
  );
  return (
    candidates.find((color) => computeContrastRatio(color, colors.surface) >= MIN_GRAPHIC_CONTRAST) ?? colors.foreground
  );
}
