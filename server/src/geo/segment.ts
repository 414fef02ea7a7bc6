/** The position, from 0 to 1, of the point nearest to (`x`, `y`) on the segment from the origin to (`endX`, `endY`). */
export function computeNearestFraction(x: number, y: number, endX: number, endY: number): number {
  const squaredLength = endX ** 2 + endY ** 2;
  return squaredLength === 0 ? 0 : Math.max(0, Math.min(1, (x * endX + y * endY) / squaredLength));
}
