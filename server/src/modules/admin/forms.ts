import type { Request, Response } from 'express';
import { z } from 'zod';
import { parseInput } from '../../http/parse-input.js';
import { createNotFoundError } from '../../http/problem.js';
import { createQueryNumberSchema, createTextSchema } from '../../http/schemas.js';
import type { OfficerStatusChange } from '../status-changes/officer-status-change.js';
import { getOfficerEmail } from './session-pages.js';

export const MAX_NOTE_LENGTH = 500;

export const pageNumberSchema = createQueryNumberSchema(z.int().min(1).max(1_000_000)).default(1);

/** Browsers count a line break as one character for `maxlength`, and then send it as two. */
export const multilineTextSchema = z.string().transform((text) => text.replaceAll('\r\n', '\n'));

export function getUuidParameter(request: Request, name: string): string {
  const id = z.guid().safeParse(request.params[name]).data;
  if (!id) throw createNotFoundError(`Path parameter ${name} is not a UUID`);
  return id;
}

export function parseStatusChange<Status extends string>(
  request: Request,
  response: Response,
  statuses: readonly Status[],
): OfficerStatusChange<Status> {
  const schema = z.object({
    status: z.enum(statuses),
    expectedVersion: createQueryNumberSchema(z.int()),
    note: multilineTextSchema.pipe(createTextSchema(0, MAX_NOTE_LENGTH)).optional(),
  });
  return { ...parseInput(schema, request.body, 'body'), officerEmail: getOfficerEmail(response) };
}

const PAGE_SIZE = 50;

/** Reads one row more than a page, to learn whether another page follows. */
export async function fetchPage<Row>(
  pageNumber: number,
  fetchRows: (range: { offset: number; limit: number }) => Promise<Row[]>,
) {
  const rows = await fetchRows({ offset: (pageNumber - 1) * PAGE_SIZE, limit: PAGE_SIZE + 1 });
  return { rows: rows.slice(0, PAGE_SIZE), pageNumber, hasNextPage: rows.length > PAGE_SIZE };
}
