import { isAscii, isUtf8 } from 'node:buffer';
import { RegionFileError } from '../region-file-error.js';
import { NOT_UTF8_REASON } from '../text-file.js';

const COMMA = 0x2c;
const QUOTE = 0x22;
const SPACE = 0x20;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const INCOMPLETE = -1;

export const MAX_ROW_BYTES = 65_536;

/**
 * Splits RFC 4180 UTF-8 into rows, chunk by chunk. It records where fields are and allocates only
 * those that are read. It exists because csv-parse is several times too slow for stop_times.txt, and
 * udsv joins a short row to the next one or loops forever on it.
 */
export class CsvScanner {
  /** The current row's number, counting the header as 1. */
  rowNumber = 0;
  fieldCount = 0;

  private bytes = Buffer.alloc(0);
  /** `bytes` as text if they are all ASCII: byte offsets are then string offsets, and slicing beats decoding. */
  private asciiText: string | undefined;
  private readonly fieldEnds = new Int32Array(MAX_ROW_BYTES + 1);
  private rowStart = 0;

  constructor(
    private readonly fileName: string,
    private readonly handleRow: () => void,
  ) {}

  write(chunk: Buffer): void {
    this.bytes = Buffer.concat([this.bytes.subarray(this.rowStart), chunk]);
    this.asciiText = isAscii(this.bytes) ? this.bytes.toString('latin1') : undefined;
    this.rowStart = 0;

    for (let rowEnd = this.scanRow(); rowEnd !== INCOMPLETE; rowEnd = this.scanRow()) {
      if (this.asciiText === undefined && !isUtf8(this.bytes.subarray(this.rowStart, rowEnd))) {
        this.rejectNextRow(NOT_UTF8_REASON);
      }
      this.rowNumber += 1;
      this.handleRow();
      this.rowStart = rowEnd;
    }
    if (this.bytes.length - this.rowStart > MAX_ROW_BYTES) {
      this.rejectNextRow(`longer than ${MAX_ROW_BYTES} bytes; check for an unclosed quote`);
    }
  }

  end(): void {
    this.write(Buffer.from('\r\n'));
    if (this.rowStart < this.bytes.length) this.rejectNextRow('a quote is never closed');
  }

  /** Returns a field of the current row, unquoted and trimmed, or '' if there is no such field. */
  getField(fieldIndex: number): string {
    if (fieldIndex >= this.fieldCount) return '';
    const start = fieldIndex === 0 ? this.rowStart : this.fieldEnds[fieldIndex - 1] + 1;
    const end = this.fieldEnds[fieldIndex];
    if (start === end) return '';
    if (this.asciiText === undefined) return unquoteField(this.bytes.toString('utf8', start, end));

    // Quotes and white space all sort before the comma.
    const isPlain = this.bytes[start] > COMMA && this.bytes[end - 1] > COMMA;
    return isPlain ? this.asciiText.slice(start, end) : unquoteField(this.asciiText.slice(start, end));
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
    const { bytes, fieldEnds } = this;
    const scanEnd = Math.min(bytes.length, this.rowStart + MAX_ROW_BYTES);
    let fieldCount = 0;
    let isFieldEmpty = true;
    let isQuotedField = false;
    let isInsideQuotes = false;

    for (let index = this.rowStart; index < scanEnd; index++) {
      const byte = bytes[index];
      if (byte > COMMA) {
        isFieldEmpty = false;
      } else if (byte === QUOTE) {
        // A quote that does not start its field, as in 12" Lane, is text. An escaped quote toggles twice.
        isQuotedField ||= isFieldEmpty;
        isInsideQuotes = isQuotedField && !isInsideQuotes;
      } else if (isInsideQuotes) {
        continue;
      } else if (byte === COMMA) {
        fieldEnds[fieldCount++] = index;
        isFieldEmpty = true;
        isQuotedField = false;
      } else if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
        // The line feed of a CRLF may be in the next chunk.
        if (byte === CARRIAGE_RETURN && index + 1 === bytes.length) break;
        fieldEnds[fieldCount++] = index;
        this.fieldCount = fieldCount;
        return index + (byte === CARRIAGE_RETURN && bytes[index + 1] === LINE_FEED ? 2 : 1);
      } else if (byte !== SPACE) {
        isFieldEmpty = false;
      }
    }
    return INCOMPLETE;
  }

  private rejectNextRow(reason: string): never {
    throw new RegionFileError(this.fileName, reason, this.rowNumber + 1);
  }
}

/** `trim` also removes a byte-order mark. */
function unquoteField(rawField: string): string {
  const field = rawField.trim();
  return field.startsWith('"') && field.endsWith('"') ? field.slice(1, -1).replaceAll('""', '"').trim() : field;
}
