/** The red, green and blue channels (0 to 255) of `#RRGGBB`. */
export function parseHexColor(hex: string): [number, number, number] {
  const value = Number.parseInt(hex.slice(1), 16);
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

function computeLuminance(hex: string): number {
  const linearize = (channel: number) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = parseHexColor(hex);
  return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
}

/** The WCAG contrast ratio, from 1 to 21. */
export function computeContrastRatio(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Linear interpolation in sRGB: `fraction` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const target = parseHexColor(to);
  const channels = parseHexColor(from).map((channel, index) =>
    Math.round(channel + ((target[index] ?? 0) - channel) * fraction),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}
