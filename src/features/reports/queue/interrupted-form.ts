import { z } from 'zod';

import { defineStoredValue } from '@/shared/storage/stored-value';

import { categorySchema } from '../report-categories';

const interruptedFormSchema = z.object({
  savedAtMs: z.number(),
  values: z.object({
    stopId: z.string(),
    category: categorySchema.nullable(),
    description: z.string(),
    photos: z.array(z.object({ uri: z.string() })),
  }),
});

/** The input of an account's new report, stored for as long as the app is in the background. */
export function getInterruptedForm(userId: string) {
  return defineStoredValue({ key: `interrupted-report-form:${userId}`, version: 1, schema: interruptedFormSchema });
}
