import { createRuleError, ProblemError } from '../../http/problem.js';

export interface OfficerStatusChange<Status extends string> {
  status: Status;
  /** The `version` of the record that the officer was looking at. */
  expectedVersion: number;
  officerEmail: string;
  /** Shown to the traveller. */
  note?: string;
}

export function createTransitionError(currentStatus: string, status: string): ProblemError {
  return createRuleError(
    'status',
    'invalid_status_transition',
    `status cannot change from "${currentStatus}" to "${status}"`,
  );
}

/** Throws a 409 `stale_version` or a 422 `invalid_status_transition` problem unless `change` applies to `record`. */
export function assertStatusChange<Status extends string>(
  record: { status: Status; version: number },
  change: OfficerStatusChange<Status>,
  transitions: Record<Status, readonly Status[]>,
): void {
  if (record.version !== change.expectedVersion) {
    throw new ProblemError(
      409,
      'stale_version',
      `expectedVersion is ${change.expectedVersion} but version is ${record.version}`,
    );
  }
  if (!transitions[record.status].includes(change.status)) throw createTransitionError(record.status, change.status);
}
