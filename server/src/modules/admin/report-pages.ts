import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { attemptFormAction, describeProblem, sendPage } from '../../http/pages/page.js';
import { parseInput } from '../../http/parse-input.js';
import { changeReportStatus, removeReportDescription, removeReportPhoto } from '../reports/moderation.js';
import { getReportPhoto } from '../reports/repository.js';
import { REPORT_CATEGORIES, REPORT_CATEGORY_LABELS, REPORT_STATUSES, REPORT_TRANSITIONS } from '../reports/rules.js';
import { fetchPage, getUuidParameter, MAX_NOTE_LENGTH, pageNumberSchema, parseStatusChange } from './forms.js';
import { countReports, getReportDetail, listQueuedReports } from './report-queries.js';

const STATUS_FILTERS = ['open', ...REPORT_STATUSES, 'all'] as const;

const queueQuerySchema = z.object({
  status: z.enum(STATUS_FILTERS).default('open'),
  category: z.enum([...REPORT_CATEGORIES, 'all']).default('all'),
  page: pageNumberSchema,
});

export function createReportPages(context: AppContext): Router {
  const { database } = context;
  const router = express.Router();

  async function sendReportPage(response: Response, reportId: string, formState = {}): Promise<void> {
    const detail = await getReportDetail(database, reportId);
    sendPage(response, 'admin/report', {
      ...detail,
      ...formState,
      stop: context.regionStore.getRegion().stopsById.get(detail.report.stopId),
      nextStatuses: REPORT_TRANSITIONS[detail.report.status],
      categoryLabels: REPORT_CATEGORY_LABELS,
      maxNoteLength: MAX_NOTE_LENGTH,
    });
  }

  router.get('/', async (request, response) => {
    const { page: pageNumber, ...filter } = parseInput(queueQuerySchema, request.query, 'query');
    sendPage(response, 'admin/reports', {
      filter,
      page: await fetchPage(pageNumber, (range) => listQueuedReports(database, filter, range)),
      reportCount: await countReports(database, filter),
      statusFilters: STATUS_FILTERS,
      categoryLabels: REPORT_CATEGORY_LABELS,
    });
  });

  router.get('/:id', (request, response) => sendReportPage(response, getUuidParameter(request, 'id')));

  router.post('/:id/status', async (request, response) => {
    const reportId = getUuidParameter(request, 'id');
    const change = parseStatusChange(request, response, REPORT_STATUSES);
    const problem = await attemptFormAction(response, () => changeReportStatus(context, reportId, change));
    if (problem) await sendReportPage(response, reportId, { error: describeProblem(problem), note: change.note });
    else response.redirect(303, `/admin/reports/${reportId}?result=status-changed`);
  });

  router.post('/:id/description/removal', async (request, response) => {
    const reportId = getUuidParameter(request, 'id');
    await removeReportDescription(database, reportId);
    response.redirect(303, `/admin/reports/${reportId}?result=removed`);
  });

  router.get('/:id/photos/:photoId', async (request, response) => {
    const [reportId, photoId] = [getUuidParameter(request, 'id'), getUuidParameter(request, 'photoId')];
    response.type('jpeg').send(await getReportPhoto(database, reportId, photoId, 'full'));
  });

  router.post('/:id/photos/:photoId/removal', async (request, response) => {
    const reportId = getUuidParameter(request, 'id');
    await removeReportPhoto(database, reportId, getUuidParameter(request, 'photoId'));
    response.redirect(303, `/admin/reports/${reportId}?result=removed`);
  });

  return router;
}
