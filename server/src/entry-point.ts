import path from 'node:path';
import { OperatorError } from './errors.js';

/** Runs a program. A failure that the operator can fix is printed as its message alone, with exit status 1. */
export async function runEntryPoint(program: () => Promise<unknown>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** npm runs scripts in the package's directory, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
