import express, { type Router } from 'express';
import type { AppContext } from '../../context.js';
import { createPageErrorHandler, pageMiddleware, sendPage } from '../../http/pages/page.js';
import { deleteAccountByCode } from '../account/service.js';
import { createCodePages } from '../auth/code-pages.js';
import { sendCode } from '../auth/one-time-codes.js';

/** The pages that the app stores require. They work without the app and without signing in. */
export function createPublicPageRouter(context: AppContext): Router {
  const router = express.Router();

  for (const pageName of ['privacy', 'accessibility']) {
    router.get(`/${pageName}`, (_request, response) =>
      sendPage(response, `public/${pageName}`, { councilName: context.regionStore.getRegion().info.councilName }),
    );
  }

  const deletionPages = createCodePages({
    viewName: 'public/delete-account',
    requestCode: (request) => sendCode(context, { ...request, purpose: 'account-deletion' }),
    submitCode: async (request, response) => {
      await deleteAccountByCode(context, request);
      sendPage(response, 'public/account-deleted');
    },
  });
  router.use('/delete-account', pageMiddleware, deletionPages);

  return router.use(createPageErrorHandler(context.logger));
}
