import type { Database } from '../../database/connection.js';
import { createReportNotFoundError } from '../reports/repository.js';
import { OPEN_REPORT_STATUSES, type ReportCategory, type ReportStatus } from '../reports/rules.js';

export interface ReportFilter {
  status: ReportStatus | 'open' | 'all';
  category: ReportCategory | 'all';
}

function selectSubmittedReports(database: Database, { status = 'all', category = 'all' }: Partial<ReportFilter> = {}) {
  let query = database.selectFrom('reports').where('submittedAt', 'is not', null);
  if (status !== 'all') query = query.where('status', 'in', status === 'open' ? OPEN_REPORT_STATUSES : [status]);
  if (category !== 'all') query = query.where('category', '=', category);
  return query;
}

export async function countReports(database: Database, filter: Partial<ReportFilter>): Promise<number> {
  const { count } = await selectSubmittedReports(database, filter)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Open reports are a queue, so the oldest comes first. Other lists start with the newest. */
export function listQueuedReports(database: Database, filter: ReportFilter, range: { offset: number; limit: number }) {
  const isQueue = ['open', ...OPEN_REPORT_STATUSES].includes(filter.status);
  return selectSubmittedReports(database, filter)
    .select(['id', 'stopName', 'category', 'description', 'status', 'submittedAt'])
    .orderBy('submittedAt', isQueue ? 'asc' : 'desc')
    .orderBy('id')
    .offset(range.offset)
    .limit(range.limit)
    .execute();
}

export async function getReportDetail(database: Database, reportId: string) {
  const report = await selectSubmittedReports(database)
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => createReportNotFoundError(reportId));

  const [photos, history, otherOpenReports] = await Promise.all([
    database.selectFrom('reportPhotos').select('id').where('reportId', '=', reportId).orderBy('photoIndex').execute(),
    database
      .selectFrom('reportStatusChanges')
      .selectAll()
      .where('reportId', '=', reportId)
      .orderBy('id', 'desc')
      .execute(),
    selectSubmittedReports(database, { status: 'open' })
      .select(['id', 'category', 'status', 'submittedAt'])
      .where('stopId', '=', report.stopId)
      .where('id', '!=', reportId)
      .orderBy('submittedAt')
      .execute(),
  ]);
  return { report, photos, history, otherOpenReports };
}
