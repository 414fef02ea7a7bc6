/** The Hereabouts mark on a 100 by 100 canvas: an "h" drawn as a route, with a stop at its end. */
export const LOGO = {
  size: 100,
  strokeWidth: 9,
  routePath: 'M33 20V76M33 58C33 46 41 40 50 40C60 40 66 47 66 57V61',
  stop: { cx: 66, cy: 72, r: 8.5, strokeWidth: 6 },
} as const;
