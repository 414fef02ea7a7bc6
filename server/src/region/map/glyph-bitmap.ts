import type { PathCommand } from 'opentype.js';
import { computeNearestFraction } from '../../geo/index.js';

/** MapLibre fixes the padding, the distance range and the value at the outline of a glyph bitmap. */
const PADDING_PX = 3;
const DISTANCE_RANGE_PX = 8;
const OUTLINE_VALUE = 0.75;
const SEGMENTS_PER_CURVE = 4;

type Point = [x: number, y: number];
type Segment = [from: Point, to: Point];

export interface GlyphBitmap {
  /** A signed distance field of `width` by `height` pixels, plus the padding on each side. */
  pixels: Uint8Array;
  width: number;
  height: number;
  left: number;
  /** Pixels from the baseline up to the top edge. */
  top: number;
}

/** `commands` is a TrueType outline in pixels, with y pointing down. Returns undefined for a blank glyph. */
export function renderGlyphBitmap(commands: PathCommand[]): GlyphBitmap | undefined {
  const segments = flattenOutline(commands);
  if (segments.length === 0) return undefined;
  const xValues = segments.map(([from]) => from[0]);
  const yValues = segments.map(([from]) => from[1]);
  const left = Math.floor(Math.min(...xValues));
  const minY = Math.floor(Math.min(...yValues));
  const width = Math.ceil(Math.max(...xValues)) - left;
  const height = Math.ceil(Math.max(...yValues)) - minY;

  const rowLength = width + 2 * PADDING_PX;
  const pixels = new Uint8ClampedArray(rowLength * (height + 2 * PADDING_PX)).map((_, index) => {
    const x = left - PADDING_PX + (index % rowLength) + 0.5;
    const y = minY - PADDING_PX + Math.floor(index / rowLength) + 0.5;
    return 255 * (OUTLINE_VALUE - computeSignedDistance(segments, x, y) / DISTANCE_RANGE_PX);
  });
  return { pixels: new Uint8Array(pixels.buffer), width, height, left, top: -minY };
}

function flattenOutline(commands: PathCommand[]): Segment[] {
  const contours: Point[][] = [];
  for (const command of commands) {
    if (command.type === 'Z') continue;
    if (command.type === 'M') contours.push([]);
    const contour = contours[contours.length - 1];
    if (command.type === 'Q') {
      const [fromX, fromY] = contour[contour.length - 1];
      for (let step = 1; step < SEGMENTS_PER_CURVE; step++) {
        const fraction = step / SEGMENTS_PER_CURVE;
        const interpolate = (from: number, control: number, to: number) =>
          (1 - fraction) ** 2 * from + 2 * fraction * (1 - fraction) * control + fraction ** 2 * to;
        contour.push([interpolate(fromX, command.x1, command.x), interpolate(fromY, command.y1, command.y)]);
      }
    }
    contour.push([command.x, command.y]);
  }
  return contours.flatMap((contour) =>
    contour.map((point, index): Segment => [point, contour[(index + 1) % contour.length]]),
  );
}

/** Negative inside the outline, by the non-zero winding rule. */
function computeSignedDistance(segments: Segment[], x: number, y: number): number {
  let minSquaredDistance = Infinity;
  let windingNumber = 0;
  for (const segment of segments) {
    const offsetX = x - segment[0][0];
    const offsetY = y - segment[0][1];
    const deltaX = segment[1][0] - segment[0][0];
    const deltaY = segment[1][1] - segment[0][1];
    const fraction = computeNearestFraction(offsetX, offsetY, deltaX, deltaY);
    const squaredDistance = (offsetX - fraction * deltaX) ** 2 + (offsetY - fraction * deltaY) ** 2;
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
    const crossesRow = segment[0][1] > y !== segment[1][1] > y;
    if (crossesRow && offsetX < (offsetY * deltaX) / deltaY) windingNumber += Math.sign(deltaY);
  }
  return Math.sqrt(minSquaredDistance) * (windingNumber === 0 ? 1 : -1);
}
