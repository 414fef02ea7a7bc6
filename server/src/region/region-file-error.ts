import { OperatorError } from '../errors.js';

/** A fault in an input file. */
export class RegionFileError extends OperatorError {
  override name = 'RegionFileError';

  constructor(fileName: string, reason: string, rowNumber?: number) {
    super(`${fileName}${rowNumber === undefined ? '' : ` row ${rowNumber}`}: ${reason}`);
  }
}

const MAX_QUOTED_LENGTH = 80;

/** Quotes a value for a message, escaping control characters and truncating long text. */
export function quoteValue(value: string): string {
  const isTooLong = value.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isTooLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}
