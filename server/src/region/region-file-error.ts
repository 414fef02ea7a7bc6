/** A fault in an input file. The message is complete, so that the CLI prints it without a stack. */
export class RegionFileError extends Error {
  override name = 'RegionFileError';

  constructor(fileName: string, reason: string, rowNumber?: number) {
    super(`${fileName}${rowNumber === undefined ? '' : ` row ${rowNumber}`}: ${reason}`);
  }
}
