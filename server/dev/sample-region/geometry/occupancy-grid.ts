import { interpolatePoint, measureDistance, measureHeading, type Point } from './point.js';
import { createRectangle, type Polygon } from './polygon.js';

/** Half the side of the square that the grid covers. It exceeds the extent of every mapped feature. */
const HALF_SIDE_M = 6400;

/** A bitmap of occupied ground. */
export class OccupancyGrid {
  private readonly columnCount: number;
  private readonly cells: Uint8Array;

  constructor(private readonly cellSizeM: number) {
    this.columnCount = this.getCellIndex(HALF_SIDE_M);
    this.cells = new Uint8Array(this.columnCount ** 2);
  }

  isOccupied(point: Point): boolean {
    return this.cells[this.getCellIndex(point[1]) * this.columnCount + this.getCellIndex(point[0])] === 1;
  }

  overlapsPolygon(polygon: Polygon): boolean {
    return (
      polygon.some((point) => this.isOccupied(point)) ||
      this.listSpans(polygon).some(([start, end]) => this.cells.subarray(start, end).includes(1))
    );
  }

  overlapsSegment(from: Point, to: Point): boolean {
    const stepCount = Math.ceil(measureDistance(from, to) / this.cellSizeM);
    for (let step = 1; step <= stepCount; step++) {
      if (this.isOccupied(interpolatePoint(from, to, step / stepCount))) return true;
    }
    return false;
  }

  fillPolygon(polygon: Polygon): void {
    for (const [start, end] of this.listSpans(polygon)) this.cells.fill(1, start, end);
  }

  fillPolyline(points: readonly Point[], widthM: number): void {
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      const pose = { point: interpolatePoint(start, end, 0.5), heading: measureHeading(start, end) };
      this.fillPolygon(createRectangle(pose, measureDistance(start, end) + widthM / 2, widthM));
    });
  }

  private getCellIndex(ordinateM: number): number {
    return Math.round((ordinateM + HALF_SIDE_M) / this.cellSizeM);
  }

  /** Scan-converts `polygon` into [start, end) ranges of cell indexes. */
  private listSpans(polygon: Polygon): [number, number][] {
    const ys = polygon.map((point) => point[1]);
    const lastRow = this.getCellIndex(Math.max(...ys));
    const spans: [number, number][] = [];
    for (let row = this.getCellIndex(Math.min(...ys)); row <= lastRow; row++) {
      const y = row * this.cellSizeM - HALF_SIDE_M;
      const crossings: number[] = [];
      let previous = polygon[polygon.length - 1];
      for (const point of polygon) {
        if (point[1] > y !== previous[1] > y) {
          const x = point[0] + ((y - point[1]) / (previous[1] - point[1])) * (previous[0] - point[0]);
          crossings.push(row * this.columnCount + this.getCellIndex(x));
        }
        previous = point;
      }
      if (crossings.length > 2) crossings.sort((a, b) => a - b);
      for (let index = 0; index < crossings.length; index += 2) {
        spans.push([
          Math.min(crossings[index], crossings[index + 1]),
          Math.max(crossings[index], crossings[index + 1]) + 1,
        ]);
      }
    }
    return spans;
  }
}
