import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { createErrorHandler } from './http/error-handler.js';
import { createNotFoundError } from './http/problem.js';
import { createRequestLogger } from './http/request-logging.js';
import { createRouter } from './http/router.js';
import { apiRoutes } from './routes.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(compression({ level: constants.Z_BEST_SPEED, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } }));
  app.use(createRouter(apiRoutes, context));
  app.use((request) => {
    throw createNotFoundError(`No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
