import { OperatorError } from './config.js';
import { RegionFileError } from './region/region-file-error.js';

/** Runs a program. A failure that the operator can fix is printed as its message alone, with exit status 1. */
export async function runEntryPoint(program: () => Promise<unknown>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof OperatorError || error instanceof RegionFileError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
