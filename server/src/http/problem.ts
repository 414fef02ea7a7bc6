import { z } from 'zod';

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable identifier of the failure, such as "outside_region"'),
    detail: z.string().describe('Technical description, not intended for travellers'),
    errors: z.array(z.object({ field: z.string(), code: z.string(), detail: z.string() })).optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

export type Problem = z.infer<typeof problemSchema>;
export type FieldError = NonNullable<Problem['errors']>[number];

interface ProblemOptions {
  errors?: FieldError[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** Thrown by routes and services; the error handler sends it as problem details. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail, { cause: options.cause });
  }
}

/** A 422 for a well-formed request whose `field` breaks a domain rule. */
export function createRuleError(field: string, code: string, detail: string): ProblemError {
  return new ProblemError(422, code, detail, { errors: [{ field, code, detail }] });
}

export function createNotFoundError(detail: string): ProblemError {
  return new ProblemError(404, 'not_found', detail);
}
