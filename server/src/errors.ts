/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
