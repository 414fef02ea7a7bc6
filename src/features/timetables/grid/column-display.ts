import type { TripStopDisplay } from '@/features/departures';
import { joinSpokenParts } from '@/shared/text/join-parts';

import type { GridCell } from './grid-columns';
import type { AnnotatedColumn, GridRow } from './route-grid';

export const RESTRICTIONS = {
  setDownOnly: { symbol: 's', text: 'Sets down only' },
  pickUpOnly: { symbol: 'p', text: 'Picks up only' },
};

/** A time past 24:00 wraps to the next morning. */
export function formatCellTime({ time }: GridCell): string {
  const minutes = time / 60;
  return [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The stops at which a column's trip calls. */
export function listColumnStops(column: AnnotatedColumn, rows: GridRow[]): TripStopDisplay[] {
  return rows.flatMap(({ name }, rowIndex) => {
    const cell = column.cells[rowIndex];
    if (!cell) return [];
    const time = formatCellTime(cell);
    const note = cell.restriction && RESTRICTIONS[cell.restriction].text;
    return [{ name, time, status: 'scheduled', note, spokenLabel: joinSpokenParts(name, time, note) }];
  });
}

/** "08:42 from Market Square, arrives Ringland 09:06, next, Fridays only". */
export function formatSpokenColumn(column: AnnotatedColumn, rows: GridRow[], isNext: boolean): string {
  const stops = listColumnStops(column, rows);
  const [first, last] = [stops.at(0), stops.at(-1)];
  return joinSpokenParts(
    first && `${first.time} from ${first.name}`,
    last && `arrives ${last.name} ${last.time}`,
    isNext && 'next',
    column.footnote?.text,
  );
}
