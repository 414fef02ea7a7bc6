import express, { type Router } from 'express';
import type { AppContext } from '../../context.js';
import { createPageErrorHandler, pageMiddleware, sendPage } from '../../http/pages/page.js';
import { createNotFoundError } from '../../http/problem.js';
import { createBookingPages } from './booking-pages.js';
import { getOverview } from './overview.js';
import { createPostPages } from './post-pages.js';
import { createReportPages } from './report-pages.js';
import { createSessionPages } from './session-pages.js';

/** Shown after the redirect that follows a form, by the `result` query parameter. */
const RESULT_MESSAGES = new Map<unknown, string>([
  ['status-changed', 'The status has been changed.'],
  ['removed', 'It has been removed.'],
  ['saved', 'The post has been saved.'],
  ['withdrawn', 'The post has been withdrawn.'],
]);

/** The back office, mounted at /admin. */
export function createAdminRouter(context: AppContext): Router {
  const router = express.Router();
  router.use(pageMiddleware, createSessionPages(context));
  router.use((request, response, next) => {
    response.locals.resultMessage = RESULT_MESSAGES.get(request.query.result);
    next();
  });

  router.get('/', async (_request, response) => sendPage(response, 'admin/overview', await getOverview(context)));
  router.use('/reports', createReportPages(context));
  router.use('/bookings', createBookingPages(context));
  router.use('/posts', createPostPages(context));
  router.use((request) => {
    throw createNotFoundError(`No page matches ${request.method} ${request.path}`);
  });
  return router.use(createPageErrorHandler(context.logger));
}
