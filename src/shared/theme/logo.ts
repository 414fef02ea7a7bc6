/** The Hereabouts mark: an "h" drawn as a route, with a stop at its end. */
export const LOGO = {
  size: 100,
  cornerRadius: 24,
  strokeWidth: 9,
  routePath: 'M32 22V76M32 57C32 45 40 38 49 38C59 38 65 45 65 54V58',
  stop: { cx: 65, cy: 69, r: 8.5, strokeWidth: 6 },
} as const;
