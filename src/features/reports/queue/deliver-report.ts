import { updateAccountResource } from '@/features/account';
import { getErrorMessage, getErrorStatus, isClientError, type ProblemMessages } from '@/shared/api/api-error';
import type { FileAdapter } from '@/shared/platform/platform';

import { createReport, uploadReportPhotos, type Report } from '../api';
import type { QueuedReport, ReportQueue } from './report-queue';

/** Client errors that say nothing about the report: the session has ended, a proxy timed out, or a rate limit applies. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

const REFUSAL_MESSAGES = {
  invalid_photo: "A photo couldn't be read. Please replace it.",
  photo_too_large: 'A photo is too large. Please replace it.',
} satisfies ProblemMessages;

class MissingPhotoError extends Error {}

async function buildPhotoForm(files: FileAdapter, fileNames: string[]): Promise<FormData> {
  const formData = new FormData();
  for (const fileName of fileNames) {
    await files.appendFilePart(formData, 'photos', fileName, 'image/jpeg').catch((error: unknown) => {
      throw new MissingPhotoError(`Photo file "${fileName}" is unreadable`, { cause: error });
    });
  }
  return formData;
}

/** Both requests are idempotent, so every attempt starts from the first. */
async function sendReport(files: FileAdapter, queuedReport: QueuedReport, signal: AbortSignal): Promise<Report> {
  const { id, stopId, category, description, photoFileNames } = queuedReport;
  const report = await createReport({ id, stopId, category, description }, signal);
  if (!report.pendingUpload) return report;

  const photoUrls = await uploadReportPhotos(id, await buildPhotoForm(files, photoFileNames), signal);
  return {
    ...report,
    photoUrls,
    pendingUpload: false,
    history: [{ status: 'submitted', changedAt: report.createdAt }],
  };
}

/** The traveller's wording for a failure that another attempt would repeat, or undefined for any other. */
function getRefusalMessage(error: unknown): string | undefined {
  if (error instanceof MissingPhotoError) return 'A photo is no longer on this phone. Please replace it.';
  const isRefusal = isClientError(error) && !TRANSIENT_CLIENT_STATUSES.includes(getErrorStatus(error) ?? 0);
  return isRefusal ? getErrorMessage(error, REFUSAL_MESSAGES) : undefined;
}

/** Makes one attempt. Rejects if the report is still pending. */
export async function deliverReport(
  queue: ReportQueue,
  queuedReport: QueuedReport,
  signal: AbortSignal,
): Promise<'sent' | 'refused'> {
  try {
    const report = await sendReport(queue.files, queuedReport, signal);
    // It joins the cached list before it leaves the queue, so that it never disappears from My reports.
    await updateAccountResource(queue.queryClient, queue.userId, 'reports', (list) => ({
      reports: [report, ...(list?.reports ?? []).filter(({ id }) => id !== report.id)],
    }));
    await queue.removeReport(queuedReport);
    return 'sent';
  } catch (error) {
    const refusalMessage = getRefusalMessage(error);
    if (!refusalMessage) throw error;
    await queue.setRefusal(queuedReport.id, refusalMessage);
    return 'refused';
  }
}
