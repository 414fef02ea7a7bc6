import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { isConnectionError } from '../database/connection.js';
import type { Logger } from '../logger.js';
import { ProblemError, type Problem } from './problem.js';

const CLIENT_ERROR_CODES: Record<number, string> = { 413: 'body_too_large', 415: 'unsupported_media_type' };

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, options } = convertToProblemError(error);
    if (status >= 500) logger.error({ err: options.cause ?? error }, 'request failed');
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (options.retryAfterSeconds) response.set('Retry-After', String(options.retryAfterSeconds));

    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { type: 'about:blank', title, status, code, detail: message, errors: options.errors };
    response.status(status).type('application/problem+json').json(problem);
  };
}

export function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isClientError(error)) {
    return new ProblemError(error.status, CLIENT_ERROR_CODES[error.status] ?? 'malformed_request', error.message);
  }
  if (isConnectionError(error)) return new ProblemError(503, 'database_unavailable', 'The database is unreachable');
  return new ProblemError(500, 'internal_error', 'Unexpected server error');
}

/** Express and its body parsers report a malformed request as an Error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) >= 400 && Number(error.status) < 500;
}
