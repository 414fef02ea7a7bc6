import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import { attemptFormAction, describeProblem, sendPage } from '../../http/pages/page.js';
import { parseInput } from '../../http/parse-input.js';
import type { CodeRequest } from './one-time-codes.js';
import { codeVerificationSchema, emailSchema } from './schemas.js';

type CodeFormRequest = Omit<CodeRequest, 'purpose'>;

interface CodePagesOptions {
  /** Shows the address form, or the code form when `isCodeSent` is true. */
  viewName: string;
  requestCode(request: CodeFormRequest): Promise<void>;
  /** Verifies the code, acts on it and sends the response. */
  submitCode(request: CodeFormRequest & { code: string }, response: Response): Promise<void>;
}

/** A web form in two steps: an e-mail address, then the code that was sent to it. */
export function createCodePages(options: CodePagesOptions): Router {
  const router = express.Router();

  router.get('/', (_request, response) => sendPage(response, options.viewName));

  router.post('/', async (request, response) => {
    const { email: typedEmail } = parseInput(z.object({ email: z.string() }), request.body, 'body');
    const email = emailSchema.safeParse(typedEmail).data;
    if (!email) {
      const error = 'Enter an e-mail address such as name@example.com.';
      return sendPage(response.status(422), options.viewName, { email: typedEmail, error });
    }
    const problem = await attemptFormAction(response, () => options.requestCode({ email, clientAddress: request.ip }));
    sendPage(response, options.viewName, { email, isCodeSent: !problem, error: problem && describeProblem(problem) });
  });

  router.post('/code', async (request, response) => {
    const { email, code } = parseInput(codeVerificationSchema, request.body, 'body');
    const problem = await attemptFormAction(response, () =>
      options.submitCode({ email, code, clientAddress: request.ip }, response),
    );
    if (problem) sendPage(response, options.viewName, { email, isCodeSent: true, error: describeProblem(problem) });
  });

  return router;
}
