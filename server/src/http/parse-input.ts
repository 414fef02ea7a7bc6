import type { z } from 'zod';
import { ProblemError } from './problem.js';

/** Throws a 422 problem that names each invalid field. `location` names the input as a whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues.map((issue) => ({
    field: issue.path.join('.') || location,
    code: issue.code,
    detail: issue.message,
  }));
  const detail = errors
    .slice(0, 5)
    .map((error) => `${error.field}: ${error.detail}`)
    .join('; ');
  throw new ProblemError(422, 'validation_failed', detail, { errors: errors.slice(0, 50) });
}
