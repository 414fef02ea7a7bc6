import { setTimeout } from 'node:timers/promises';

import cors from 'cors';
import express, { type Express, type Response } from 'express';

import openApiDocument from '../../server/openapi.json';
import type { operations } from '../../src/shared/api/generated/schema';
import type { Schema } from '../../src/shared/api/types';
import { RESPONSES } from './responses';

export interface FakeApiSwitches {
  delayMs?: number;
  failureStatus?: 422 | 503;
}

const FAILURE_CODES = { 422: 'validation_failed', 503: 'database_unavailable' };

function sendProblem(response: Response, status: 422 | 503): void {
  const detail = `failureStatus is ${status}`;
  const problem: Schema<'Problem'> = {
    type: 'about:blank',
    title: 'Failure',
    status,
    code: FAILURE_CODES[status],
    detail,
  };
  response.status(status).type('application/problem+json').json(problem);
}

/** Answers the API's routes with fixed JSON. `PUT /dev/switches` replaces the switches with its JSON body. */
export function createFakeApi(): Express {
  let switches: FakeApiSwitches = {};
  const app = express().use(cors()).use('/dev/map', express.static('assets/region'));

  app.put('/dev/switches', express.json({ type: () => true }), (request, response) => {
    switches = request.body ?? {};
    response.json(switches);
  });

  app.use(async (_request, response, next) => {
    const { delayMs = 0, failureStatus } = switches;
    await setTimeout(delayMs, undefined, { ref: false });
    if (failureStatus) sendProblem(response, failureStatus);
    else next();
  });

  for (const [path, pathItem] of Object.entries(openApiDocument.paths)) {
    for (const [method, { operationId, responses }] of Object.entries(pathItem)) {
      const [successStatus] = Object.keys(responses);
      const body = RESPONSES[operationId as keyof operations];
      if (!body && successStatus !== '204') continue;
      app[method as 'get' | 'post' | 'put' | 'delete'](path.replace(/{(\w+)}/g, ':$1'), (_request, response) => {
        response.status(Number(successStatus)).json(body);
      });
    }
  }
  return app;
}
