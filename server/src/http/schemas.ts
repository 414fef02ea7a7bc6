import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** ISO 8601 with `Z` or an offset. */
export const dateTimeSchema = z.iso.datetime({ offset: true });

/** Trimmed text that PostgreSQL can store: it rejects NUL characters and unpaired surrogates. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0') && text.isWellFormed(), 'Must be valid Unicode without NUL characters');
}

/** A number in a query string. Unlike `z.coerce.number()`, it does not read an empty string as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}

/** A query parameter that may be repeated: `?stopId=a&stopId=b`. */
export function createQueryListSchema<Schema extends z.ZodArray>(schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? [value] : value), schema);
}
