import type { RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/**
 * Logs one line a request. It records the route's pattern and never the URL, headers or body, which hold tokens,
 * coordinates and search text.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request completed');
    });
    next();
  };
}
