import { DateTime } from 'luxon';
import { z } from 'zod';
import { LOCAL_TIME_ZONE } from '../../clock.js';
import { parseInput } from '../../http/parse-input.js';
import { createRuleError, type ProblemError } from '../../http/problem.js';
import type { Region } from '../../region/region.js';
import { feedPostInputSchema, MAX_POST_LENGTH, type FeedPostInput } from '../feed/schemas.js';
import type { FeedPostRow } from '../feed/tables.js';
import { multilineTextSchema } from './forms.js';

const DATETIME_LOCAL_FORMAT = "yyyy-MM-dd'T'HH:mm";

const fieldSchema = z.string().trim().default('');

/** The form as typed. `id` is made when the form is shown, so that sending it twice makes one post. */
export const postFormSchema = z.object({
  id: z.string(),
  text: multilineTextSchema,
  url: fieldSchema,
  routeNumbers: fieldSchema,
  stopIds: fieldSchema,
  startsAt: fieldSchema,
  endsAt: fieldSchema,
});

export type PostForm = z.infer<typeof postFormSchema>;

const FIELD_MESSAGES: Record<string, string | undefined> = {
  text: `Write between 1 and ${MAX_POST_LENGTH} characters.`,
  url: 'Enter a full web address that starts with https://.',
  routeNumbers: 'One of these is not a route number in the timetable.',
  stopIds: 'One of these is not the code of exactly one stop. Where stops share a code, use the stop’s id.',
  startsAt: 'Enter a date and a time.',
  endsAt: 'Enter a date and a time that is after the start.',
};

export function describeFieldErrors(problem: ProblemError): Record<string, string | undefined> {
  const fieldNames = (problem.options.errors ?? []).map(({ field }) => field.split('.')[0]);
  return Object.fromEntries(fieldNames.map((name) => [name, FIELD_MESSAGES[name]]));
}

export function convertFormToInput(form: PostForm, region: Region): FeedPostInput {
  const input = {
    id: form.id,
    text: form.text,
    url: form.url || undefined,
    routeNumbers: splitList(form.routeNumbers),
    stopIds: splitList(form.stopIds).map((reference) => findStopByCode(region, reference)?.id ?? reference),
    startsAt: parseLocalTime(form, 'startsAt'),
    endsAt: parseLocalTime(form, 'endsAt'),
  };
  return parseInput(feedPostInputSchema, input, 'body');
}

export function convertRowToForm(row: FeedPostRow, region: Region): PostForm {
  const formatLocalTime = (instant: Date | null) =>
    instant ? DateTime.fromJSDate(instant, { zone: LOCAL_TIME_ZONE }).toFormat(DATETIME_LOCAL_FORMAT) : '';
  const formatStopReference = (stopId: string) => {
    const code = region.stopsById.get(stopId)?.code;
    return code && findStopByCode(region, code) ? code : stopId;
  };
  return {
    id: row.id,
    text: row.text,
    url: row.url ?? '',
    routeNumbers: row.routeNumbers.join(', '),
    stopIds: row.stopIds.map(formatStopReference).join(', '),
    startsAt: formatLocalTime(row.startsAt),
    endsAt: formatLocalTime(row.endsAt),
  };
}

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Undefined unless exactly one stop has the code. */
function findStopByCode(region: Region, code: string) {
  const stops = region.stops.filter((stop) => stop.code.toLowerCase() === code.toLowerCase());
  return stops.length === 1 ? stops[0] : undefined;
}

function parseLocalTime(form: PostForm, field: 'startsAt' | 'endsAt'): string | undefined {
  if (!form[field]) return undefined;
  const instant = DateTime.fromFormat(form[field], DATETIME_LOCAL_FORMAT, { zone: LOCAL_TIME_ZONE }).toISO();
  if (!instant) throw createRuleError(field, 'invalid_format', `${field} "${form[field]}" is not YYYY-MM-DDTHH:mm`);
  return instant;
}
