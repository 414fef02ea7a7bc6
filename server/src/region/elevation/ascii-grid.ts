import { quoteValue, RegionFileError } from '../region-file-error.js';

/** An Esri ASCII grid in British National Grid metres. */
export interface AsciiGrid {
  columnCount: number;
  rowCount: number;
  west: number;
  south: number;
  cellSizeM: number;
  /** Row by row from the north. NaN for a cell with no data. */
  elevationsM: Float32Array;
}

/** A smaller cell means that the grid is in degrees. */
const MIN_CELL_SIZE_M = 0.25;

export function parseAsciiGrid(text: string, fileName: string): AsciiGrid {
  const header = new Map<string, number>();
  const values: number[] = [];
  text.split('\n').forEach((line, lineIndex) => {
    const fields = line.match(/\S+/g) ?? [];
    const key = values.length === 0 && /^\s*[a-z]/i.test(line) ? fields.shift() : undefined;
    for (const field of fields) {
      const value = Number(field);
      if (!Number.isFinite(value))
        throw new RegionFileError(fileName, `${quoteValue(field)} is not a number`, lineIndex + 1);
      if (key === undefined) values.push(value);
      else header.set(key.toLowerCase(), value);
    }
  });

  const getHeaderValue = (key: string) => {
    const value = header.get(key);
    if (value === undefined) throw new RegionFileError(fileName, `the ASCII grid header has no ${key}`);
    return value;
  };
  const columnCount = getHeaderValue('ncols');
  const rowCount = getHeaderValue('nrows');
  const cellSizeM = getHeaderValue('cellsize');
  const getCorner = (axis: 'x' | 'y') => {
    const centre = header.get(`${axis}llcenter`);
    return centre === undefined ? getHeaderValue(`${axis}llcorner`) : centre - cellSizeM / 2;
  };
  if (cellSizeM < MIN_CELL_SIZE_M) {
    throw new RegionFileError(fileName, `cellsize ${cellSizeM} is not in British National Grid metres`);
  }
  if (values.length !== columnCount * rowCount) {
    throw new RegionFileError(fileName, `expected ${columnCount} x ${rowCount} values, found ${values.length}`);
  }

  const noDataValue = header.get('nodata_value');
  const elevationsM = Float32Array.from(values, (value) => (value === noDataValue ? NaN : value));
  return { columnCount, rowCount, west: getCorner('x'), south: getCorner('y'), cellSizeM, elevationsM };
}
