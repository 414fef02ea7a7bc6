export interface StopOrder {
  /** The key of each row. A stop that a trip visits twice has two rows. */
  rowKeys: string[];
  /** For each input sequence, the row of each of its positions. Rows always increase. */
  rowIndexes: number[][];
}

interface Row {
  key: string;
}

/** Merges the stop sequences of a route's patterns into one order in which each branch is contiguous. */
export function mergeStopOrder(sequences: string[][]): StopOrder {
  let rows: Row[] = [];
  const rowsBySequence = new Map<string[], Row[]>();

  for (const sequence of [...sequences].sort((a, b) => b.length - a.length)) {
    const matches = alignSequence(rows, sequence);
    const sequenceRows = sequence.map((key, position) => matches.get(position) ?? { key });
    rowsBySequence.set(sequence, sequenceRows);
    rows = interleaveRows(rows, sequenceRows);
  }

  const indexesByRow = new Map(rows.map((row, rowIndex) => [row, rowIndex]));
  return {
    rowKeys: rows.map((row) => row.key),
    rowIndexes: sequences.map((sequence) =>
      (rowsBySequence.get(sequence) ?? []).map((row) => indexesByRow.get(row) ?? 0),
    ),
  };
}

/** Returns the existing row of each position in the longest common subsequence. */
function alignSequence(rows: Row[], sequence: string[]): Map<number, Row> {
  const width = sequence.length + 1;
  const lengths = new Uint16Array((rows.length + 1) * width);
  const getLength = (rowIndex: number, position: number) => lengths[rowIndex * width + position] ?? 0;
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    for (let position = sequence.length - 1; position >= 0; position--) {
      lengths[rowIndex * width + position] =
        rows[rowIndex]?.key === sequence[position]
          ? getLength(rowIndex + 1, position + 1) + 1
          : Math.max(getLength(rowIndex + 1, position), getLength(rowIndex, position + 1));
    }
  }

  const matches = new Map<number, Row>();
  let position = 0;
  rows.forEach((row, rowIndex) => {
    // Skip the positions that the longest subsequence leaves out.
    while (row.key !== sequence[position] && getLength(rowIndex + 1, position) < getLength(rowIndex, position))
      position++;
    if (row.key === sequence[position]) matches.set(position++, row);
  });
  return matches;
}

/** Inserts each run of new rows just before the shared row that follows it, which keeps both branches whole. */
function interleaveRows(rows: Row[], sequenceRows: Row[]): Row[] {
  const mergedRows = [...rows];
  let newRows: Row[] = [];
  for (const row of sequenceRows) {
    const rowIndex = mergedRows.indexOf(row);
    if (rowIndex === -1) {
      newRows.push(row);
    } else {
      mergedRows.splice(rowIndex, 0, ...newRows);
      newRows = [];
    }
  }
  return [...mergedRows, ...newRows];
}
