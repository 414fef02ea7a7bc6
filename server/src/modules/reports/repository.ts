import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { LOCAL_TIME_ZONE } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { createNotFoundError } from '../../http/problem.js';
import { getLocalDate } from '../../routing/transit/calendar.js';
import { OPEN_REPORT_STATUSES } from './rules.js';
import type { OpenReport, PhotoSize, Report } from './schemas.js';

export function createReportNotFoundError(reportId: string) {
  return createNotFoundError(`No report has id ${reportId}`);
}

/** The user's reports, newest first; only the one with `reportId` if that is given. */
export async function listReports(database: Database, userId: string, reportId?: string): Promise<Report[]> {
  let query = database
    .selectFrom('reports')
    .select(['id', 'stopId', 'stopName', 'lat', 'lon', 'category', 'description', 'status', 'createdAt', 'submittedAt'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('reportPhotos')
          .select('reportPhotos.id')
          .whereRef('reportId', '=', 'reports.id')
          .orderBy('photoIndex'),
      ).as('photos'),
      jsonArrayFrom(
        eb
          .selectFrom('reportStatusChanges as change')
          .select(['change.status', 'change.note', 'change.changedAt as time'])
          .whereRef('change.reportId', '=', 'reports.id')
          .orderBy('change.id'),
      ).as('changes'),
    ])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc');
  if (reportId) query = query.where('id', '=', reportId);

  return (await query.execute()).map(({ photos, changes, submittedAt, ...row }) => ({
    ...row,
    userId,
    photoUrls: photos.map((photo) => `/reports/${row.id}/photos/${photo.id}`),
    history: changes.map(({ status, note, time }) => ({
      status,
      note: note ?? undefined,
      changedAt: new Date(time).toISOString(),
    })),
    pendingUpload: submittedAt === null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function getReport(database: Database, userId: string, reportId: string): Promise<Report> {
  const [report] = await listReports(database, userId, reportId);
  if (!report) throw createReportNotFoundError(reportId);
  return report;
}

/** The earliest open report of each category at a stop. */
export async function listOpenReports(database: Database, stopId: string): Promise<OpenReport[]> {
  const rows = await database
    .selectFrom('reports')
    .distinctOn('category')
    .select(['category', 'status', 'createdAt'])
    .where('stopId', '=', stopId)
    .where('status', 'in', OPEN_REPORT_STATUSES)
    .where('submittedAt', 'is not', null)
    .orderBy('category')
    .orderBy('createdAt')
    .execute();
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    reportedOn: getLocalDate(createdAt.getTime(), LOCAL_TIME_ZONE),
  }));
}

/** Returns a JPEG. The caller has checked that the requester may read the report. */
export async function getReportPhoto(
  database: Database,
  reportId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await database
    .selectFrom('reportPhotos')
    .select(size === 'full' ? 'image as content' : 'thumbnail as content')
    .where((eb) => eb.and({ id: photoId, reportId }))
    .executeTakeFirstOrThrow(() => createNotFoundError(`Report ${reportId} has no photo with id ${photoId}`));
  return photo.content;
}
