import { z } from 'zod';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { FileAdapter } from '@/shared/platform/platform';

import type { QueuedReport } from '../queue/report-queue';
import { categorySchema } from '../report-categories';

const { minDescriptionLength, maxDescriptionLength, minPhotoCount, maxPhotoCount } = DOMAIN_RULES.report;

export const reportFormSchema = z.object({
  stopId: z.string().min(1, 'Choose the stop'),
  category: categorySchema.nullable().refine((category) => category !== null, "Choose what's wrong"),
  description: z
    .string()
    .trim()
    .min(minDescriptionLength, `Describe it in at least ${minDescriptionLength} characters`)
    .max(maxDescriptionLength, `Use ${maxDescriptionLength} characters or fewer`),
  photos: z
    .array(z.object({ uri: z.string(), fileName: z.string().optional() }))
    .min(minPhotoCount, 'Add at least one photo')
    .max(maxPhotoCount),
});

export type ReportFormInput = z.input<typeof reportFormSchema>;

/** The values of `report` if one is being edited, and otherwise an empty form for `stopId`. */
export function createReportDefaults(
  stopId: string | undefined,
  report: QueuedReport | undefined,
  files: FileAdapter,
): ReportFormInput {
  return {
    stopId: report?.stopId ?? stopId ?? '',
    category: report?.category ?? null,
    description: report?.description ?? '',
    photos: report?.photoFileNames.map((fileName) => ({ fileName, uri: files.getFileUri(fileName) })) ?? [],
  };
}
