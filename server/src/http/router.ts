import { promisify } from 'node:util';
import express, { type RequestHandler, type Router } from 'express';
import type { AppContext } from '../context.js';
import { authenticateCaller } from './authentication.js';
import { parseInput } from './parse-input.js';
import { BinaryBody, EncodedJson } from './response-bodies.js';
import { getSuccessStatus, type Route } from './route.js';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = express.Router();
  for (const route of routes) router[route.method](route.path, createRequestHandler(route, context));
  return router;
}

/** Many JSON serialisers write null for an optional field that has no value. */
function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

function createRequestHandler(route: Route, context: AppContext): RequestHandler {
  const jsonParser =
    route.body && express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES, reviver: omitNull });
  const bodyParser: RequestHandler | undefined = route.binaryBody?.parser ?? jsonParser;
  const readBody = bodyParser && promisify(bodyParser);

  return async (request, response) => {
    // Authentication comes first so that an anonymous caller cannot make the server buffer an upload.
    const caller = await authenticateCaller(route.access, request, context);
    await readBody?.(request, response);
    // A phone's HTTP cache would otherwise write search text to disk, and could reuse old departures.
    response.set('Cache-Control', 'no-store');

    const result = await route.handler({
      params: route.params && parseInput(route.params, request.params, 'path'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: route.body && parseInput(route.body, request.body, 'body'),
      caller,
      context,
      request,
      response,
    });

    response.status(getSuccessStatus(route));
    if (result instanceof EncodedJson) await result.send(request, response);
    else if (result instanceof BinaryBody) response.type(result.mediaType).send(result.content);
    else if (result === undefined) response.end();
    else response.json(result);
  };
}
