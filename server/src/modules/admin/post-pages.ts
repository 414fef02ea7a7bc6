import { randomUUID } from 'node:crypto';
import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { attemptFormAction, describeProblem, sendPage } from '../../http/pages/page.js';
import { parseInput } from '../../http/parse-input.js';
import { createNotFoundError } from '../../http/problem.js';
import { findPostRow, listPostRows } from '../feed/repository.js';
import { MAX_POST_LENGTH, postIdSchema } from '../feed/schemas.js';
import { savePost, withdrawPost } from '../feed/service.js';
import { fetchPage, pageNumberSchema } from './forms.js';
import { convertFormToInput, convertRowToForm, describeFieldErrors, postFormSchema } from './post-form.js';

const postReferenceSchema = z.object({ id: postIdSchema });

function sendFormPage(response: Response, formState: object): void {
  sendPage(response, 'admin/post', { fieldErrors: {}, maxPostLength: MAX_POST_LENGTH, ...formState });
}

export function createPostPages(context: AppContext): Router {
  const { database, regionStore, clock } = context;
  const router = express.Router();

  router.get('/', async (request, response) => {
    const query = parseInput(z.object({ page: pageNumberSchema }), request.query, 'query');
    const page = await fetchPage(query.page, (range) => listPostRows(database, range));
    sendPage(response, 'admin/posts', { page, now: clock.now(), stopsById: regionStore.getRegion().stopsById });
  });

  router.get('/new', (_request, response) => sendFormPage(response, { form: { id: randomUUID() } }));

  router.get('/edit', async (request, response) => {
    const { id } = parseInput(postReferenceSchema, request.query, 'query');
    const row = await findPostRow(database, id);
    if (!row || row.withdrawnAt) throw createNotFoundError(`No current post has id "${id}"`);
    sendFormPage(response, { form: convertRowToForm(row, regionStore.getRegion()), isPublished: true });
  });

  router.post('/', async (request, response) => {
    const form = parseInput(postFormSchema, request.body, 'body');
    const problem = await attemptFormAction(response, async () =>
      savePost(context, convertFormToInput(form, regionStore.getRegion())),
    );
    if (!problem) return response.redirect(303, '/admin/posts?result=saved');

    const error = problem.status === 422 ? 'Nothing was saved. Check the marked fields.' : describeProblem(problem);
    sendFormPage(response, { form, error, fieldErrors: describeFieldErrors(problem) });
  });

  router.post('/withdrawal', async (request, response) => {
    await withdrawPost(context, parseInput(postReferenceSchema, request.body, 'body').id);
    response.redirect(303, '/admin/posts?result=withdrawn');
  });

  return router;
}
