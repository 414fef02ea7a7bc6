import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { DOMAIN_RULES } from '../../domain-rules.js';
import { createRuleError } from '../../http/problem.js';
import { consumeRateLimit } from '../auth/rate-limits.js';
import { runWithUserLock } from '../auth/users.js';
import type { Stop } from '../stops/schemas.js';
import { processPhoto, type ProcessedPhoto } from './photo-processing.js';
import { getReport, listReports } from './repository.js';
import type { Report, ReportRequest } from './schemas.js';

function formatStopName({ name, directionLabel }: Stop): string {
  return directionLabel ? `${name}, ${directionLabel}` : name;
}

/**
 * Creates a report that awaits its photos. Until they are stored, repeating the request replaces the report's fields,
 * so that the traveller can correct a refused report. Afterwards it changes nothing.
 */
export async function saveReport(context: AppContext, userId: string, request: ReportRequest): Promise<Report> {
  const { id = randomUUID(), stopId, category, description } = request;
  // A phone repeats this request before every retry of the upload, so only a new report is counted.
  const isNew = (await listReports(context.database, userId, id)).length === 0;
  if (isNew) await consumeRateLimit(context, 'reportsPerUser', userId);

  return runWithUserLock(context.database, userId, async (transaction) => {
    const [existingReport] = await listReports(transaction, userId, id);
    if (existingReport && !existingReport.pendingUpload) return existingReport;

    const stop = context.regionStore.getRegion().stopsById.get(stopId);
    if (!stop) throw createRuleError('stopId', 'unknown_stop', `No stop in the region has id "${stopId}"`);

    const fields = {
      stopId,
      stopName: formatStopName(stop),
      lat: stop.lat,
      lon: stop.lon,
      category,
      description,
      createdAt: context.clock.now(),
    };
    await transaction
      .insertInto('reports')
      .values({ ...fields, id, userId, status: 'submitted' })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields).where('reports.userId', '=', userId))
      .execute();
    // Throws a 404 if the id belongs to another user's report.
    return getReport(transaction, userId, id);
  });
}

/** Stores all of a report's photos or none, which submits it to officers. Repeating the upload changes nothing. */
export async function saveReportPhotos(
  context: AppContext,
  userId: string,
  reportId: string,
  uploads: Buffer[],
): Promise<Report> {
  const report = await getReport(context.database, userId, reportId);
  if (!report.pendingUpload) return report;

  await consumeRateLimit(context, 'photoUploadsPerUser', userId);
  const { minPhotoCount } = DOMAIN_RULES.report;
  if (uploads.length < minPhotoCount) {
    throw createRuleError('photos', 'photo_required', `A report requires at least ${minPhotoCount} photo`);
  }
  const photos: ProcessedPhoto[] = [];
  for (const [photoIndex, upload] of uploads.entries()) photos.push(await processPhoto(upload, photoIndex));

  const now = context.clock.now();
  return runWithUserLock(context.database, userId, async (transaction) => {
    const submittedRow = await transaction
      .updateTable('reports')
      .set({ submittedAt: now })
      .where('id', '=', reportId)
      .where('submittedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (submittedRow) {
      await transaction
        .insertInto('reportPhotos')
        .values(photos.map((photo, photoIndex) => ({ ...photo, reportId, photoIndex })))
        .execute();
      await transaction
        .insertInto('reportStatusChanges')
        .values({ reportId, status: 'submitted', changedAt: now })
        .execute();
    }
    return getReport(transaction, userId, reportId);
  });
}
