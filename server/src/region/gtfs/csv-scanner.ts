import { RegionFileError } from '../region-file-error.js';

const COMMA = 0x2c;
const QUOTE = 0x22;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const INCOMPLETE = -1;

export const MAX_ROW_LENGTH = 65_536;

/**
 * Splits RFC 4180 text into rows, chunk by chunk. It records where fields are and allocates only
 * those that are read. It exists because csv-parse is several times too slow for stop_times.txt, and
 * udsv joins a short row to the next one or loops forever on it.
 */
export class CsvScanner {
  /** The current row's number, counting the header as 1. */
  rowNumber = 0;
  fieldCount = 0;

  private text = '';
  private readonly fieldEnds = new Int32Array(MAX_ROW_LENGTH + 1);
  private rowStart = 0;

  constructor(
    private readonly fileName: string,
    private readonly handleRow: () => void,
  ) {}

  write(chunk: string): void {
    // join() makes a flat string; `+` makes a rope, whose characters are slower to read.
    this.text = [this.text.slice(this.rowStart), chunk].join('');
    this.rowStart = 0;
    for (let next = this.scanRow(); next !== INCOMPLETE; next = this.scanRow()) {
      this.rowNumber += 1;
      this.handleRow();
      this.rowStart = next;
    }
    if (this.text.length - this.rowStart > MAX_ROW_LENGTH) {
      this.rejectNextRow(`longer than ${MAX_ROW_LENGTH} characters; check for an unclosed quote`);
    }
  }

  end(): void {
    this.write('\r\n');
    if (this.rowStart < this.text.length) this.rejectNextRow('a quote is never closed');
  }

  /** Returns a field of the current row, unquoted and trimmed, or '' if there is no such field. */
  getField(fieldIndex: number): string {
    if (fieldIndex >= this.fieldCount) return '';
    const start = fieldIndex === 0 ? this.rowStart : this.fieldEnds[fieldIndex - 1] + 1;
    const end = this.fieldEnds[fieldIndex];
    if (start === end) return '';
    const field = this.text.slice(start, end);
    // Quotes and ASCII white space all sort before the comma.
    const isPlain = this.text.charCodeAt(start) > COMMA && this.text.charCodeAt(end - 1) > COMMA;
    return isPlain ? field : unquoteField(field.trim());
  }

  /** Returns whether the current row has no value at or after `firstFieldIndex`. */
  isBlankFrom(firstFieldIndex: number): boolean {
    for (let fieldIndex = firstFieldIndex; fieldIndex < this.fieldCount; fieldIndex++) {
      if (this.getField(fieldIndex) !== '') return false;
    }
    return true;
  }

  /** Records the field ends of the row at `rowStart`, and returns where the next row starts. */
  private scanRow(): number {
    const { text, fieldEnds } = this;
    const scanEnd = Math.min(text.length, this.rowStart + MAX_ROW_LENGTH);
    let fieldCount = 0;
    let fieldStart = this.rowStart;

    for (let index = this.rowStart; index < scanEnd; index++) {
      const code = text.charCodeAt(index);
      if (code > COMMA) continue;

      if (code === COMMA) {
        fieldEnds[fieldCount++] = index;
        fieldStart = index + 1;
      } else if (code === QUOTE && (index === fieldStart || text.slice(fieldStart, index) === ' ')) {
        index = findClosingQuote(text, index);
        if (index === INCOMPLETE) break;
      } else if (code === LINE_FEED || code === CARRIAGE_RETURN) {
        // The line feed of a CRLF may be in the next chunk.
        if (code === CARRIAGE_RETURN && index + 1 === text.length) break;
        fieldEnds[fieldCount++] = index;
        this.fieldCount = fieldCount;
        const isCrlf = code === CARRIAGE_RETURN && text.charCodeAt(index + 1) === LINE_FEED;
        return index + (isCrlf ? 2 : 1);
      }
    }
    return INCOMPLETE;
  }

  private rejectNextRow(reason: string): never {
    throw new RegionFileError(this.fileName, reason, this.rowNumber + 1);
  }
}

function unquoteField(field: string): string {
  return field.startsWith('"') && field.endsWith('"') ? field.slice(1, -1).replaceAll('""', '"').trim() : field;
}

function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== INCOMPLETE && text.charCodeAt(index + 1) === QUOTE) {
    index = text.indexOf('"', index + 2);
  }
  return index;
}
