import {
  canBoardAt,
  getArrivalTime,
  getDepartureTime,
  type PatternTrip,
  type TimetablePattern,
} from '@/features/departures';
import { getElement } from '@/shared/collections/get-element';

export interface GridCell {
  /** Seconds from the service date's origin, rounded to a minute: down for a departure and up for an arrival. */
  time: number;
  restriction?: 'setDownOnly' | 'pickUpOnly';
}

export interface GridColumn {
  /** Trips with the same times on different dates share a column. */
  trips: PatternTrip[];
  /** By row; undefined where the trip does not call. */
  cells: (GridCell | undefined)[];
}

/** `rowIndexes` gives, for each pattern, the row of each of its stop positions. */
export function buildColumns(patterns: TimetablePattern[], rowIndexes: number[][], rowCount: number): GridColumn[] {
  const columnsByContent = new Map<string, GridColumn>();
  patterns.forEach((pattern, patternIndex) => {
    for (const trip of pattern.trips) {
      const cells = Array<GridCell | undefined>(rowCount).fill(undefined);
      getElement(rowIndexes, patternIndex).forEach(
        (rowIndex, position) => (cells[rowIndex] = buildCell(pattern, trip, position)),
      );
      const content = cells.map((cell) => cell && `${cell.time}${cell.restriction ?? ''}`).join();
      columnsByContent.set(content, { trips: [...(columnsByContent.get(content)?.trips ?? []), trip], cells });
    }
  });
  return orderColumns([...columnsByContent.values()]);
}

function buildCell(pattern: TimetablePattern, trip: PatternTrip, position: number): GridCell {
  if (canBoardAt(pattern, position)) {
    const isPickUpOnly = position > 0 && pattern.noDropOffPositions.includes(position);
    const time = Math.floor(getDepartureTime(pattern, trip, position) / 60) * 60;
    return { time, restriction: isPickUpOnly ? 'pickUpOnly' : undefined };
  }

  const isLastStop = position === pattern.stopIndexes.length - 1;
  const arrivalTime = Math.ceil(getArrivalTime(pattern, trip, position) / 60) * 60;
  // Rounding up must not put an arrival after the rounded-down departure from a later stop.
  const nextCell = isLastStop ? undefined : buildCell(pattern, trip, position + 1);
  return {
    time: Math.min(arrivalTime, nextCell?.time ?? Infinity),
    restriction: isLastStop ? undefined : 'setDownOnly',
  };
}

function getStartTime(column: GridColumn): number {
  return column.cells.find(Boolean)?.time ?? 0;
}

/** Orders columns by their times at shared stops, since trips may start at different stops. */
function orderColumns(columns: GridColumn[]): GridColumn[] {
  const orderedColumns: GridColumn[] = [];
  for (const column of columns.sort((a, b) => getStartTime(a) - getStartTime(b))) {
    const laterIndex = orderedColumns.findIndex((other) => isEarlierAtSharedStop(column, other));
    orderedColumns.splice(laterIndex === -1 ? orderedColumns.length : laterIndex, 0, column);
  }
  return orderedColumns;
}

function isEarlierAtSharedStop(column: GridColumn, other: GridColumn): boolean {
  for (let rowIndex = 0; rowIndex < column.cells.length; rowIndex++) {
    const [cell, otherCell] = [column.cells[rowIndex], other.cells[rowIndex]];
    if (cell && otherCell) return cell.time < otherCell.time;
  }
  return false;
}
