import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { createErrorHandler } from './http/error-handler.js';
import { createStaticRouter } from './http/pages/web-files.js';
import { createNotFoundError } from './http/problem.js';
import { createRequestLogger } from './http/request-logging.js';
import { createRouter } from './http/router.js';
import { createAdminRouter } from './modules/admin/router.js';
import { createPublicPageRouter } from './modules/public-pages/router.js';
import { apiRoutes } from './routes.js';

/** The web pages run no script, and load nothing from another origin. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** A body of a few packets arrives no sooner compressed, and setting up a compressor costs more than writing it. */
const COMPRESSION_OPTIONS = {
  threshold: '4kb',
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  // Hashing every body is wasted on responses that may not be stored. `EncodedJson` sets an ETag where one is of use.
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } }));
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createRouter(apiRoutes, context));
  app.use('/admin', createAdminRouter(context));
  app.use('/static', createStaticRouter());
  app.use(createPublicPageRouter(context));
  app.use((request) => {
    throw createNotFoundError(`No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
