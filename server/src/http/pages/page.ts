import path from 'node:path';
import { Eta } from 'eta';
import express, { type ErrorRequestHandler, type RequestHandler, type Response } from 'express';
import type { Logger } from '../../logger.js';
import { convertToProblemError } from '../error-handler.js';
import { ProblemError } from '../problem.js';
import { formatters } from './formatters.js';
import { WEB_DIRECTORY } from './web-files.js';

const eta = new Eta({ views: path.join(WEB_DIRECTORY, 'views'), autoEscape: true, cache: true });

/** What a reader is told, by problem code. */
const PROBLEM_MESSAGES: Record<string, string | undefined> = {
  not_found: 'We could not find that page. It may have been removed.',
  validation_failed: 'Some of what was sent is not valid. Check it and try again.',
  forged_request: 'This form is out of date or came from another site. Reload the page and try again.',
  invalid_code: 'Code not valid. Check it, or ask for a new one.',
  not_an_officer: 'This address does not have access to the back office. Ask whoever runs Hereabouts to add it.',
  rate_limited: 'There have been too many attempts. Try again later.',
  mail_unavailable: 'We could not send the e-mail. Try again in a few minutes.',
  stale_version:
    'Nothing was changed, because this was updated after you opened the page. Its current status is shown below.',
  invalid_status_transition: 'Nothing was changed, because that status cannot follow the current one.',
  region_unavailable: 'No timetable has been imported yet.',
  body_too_large: 'That was too much text to send. Shorten it and try again.',
};

export function describeProblem(problem: ProblemError): string {
  return PROBLEM_MESSAGES[problem.code] ?? 'Something went wrong. Try again in a few minutes.';
}

/** Renders `web/views/<viewName>.eta` with `data` and `response.locals`. */
export function sendPage(response: Response, viewName: string, data: object = {}): void {
  response.type('html').send(eta.render(`/${viewName}`, { ...response.locals, ...data, format: formatters }));
}

/** Runs a form's action. Returns the problem that refused it, if any, and gives the response that problem's status. */
export async function attemptFormAction(
  response: Response,
  action: () => Promise<unknown>,
): Promise<ProblemError | undefined> {
  try {
    await action();
    return undefined;
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    response.status(error.status);
    return error;
  }
}

export function createForgedRequestError(detail: string): ProblemError {
  return new ProblemError(403, 'forged_request', detail);
}

const guardPageRequest: RequestHandler = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  // Covers the forms that precede a session and so have no CSRF token.
  const fetchSite = request.get('Sec-Fetch-Site') ?? 'none';
  if (request.method === 'POST' && !['same-origin', 'none'].includes(fetchSite)) {
    throw createForgedRequestError(`Sec-Fetch-Site is "${fetchSite}"`);
  }
  next();
};

export const pageMiddleware = [guardPageRequest, express.urlencoded({ limit: '64kb' })];

export function createPageErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const problem = convertToProblemError(error);
    if (problem.status >= 500) logger.error({ err: error }, 'page failed');
    sendPage(response.status(problem.status), 'error', { message: describeProblem(problem) });
  };
}
