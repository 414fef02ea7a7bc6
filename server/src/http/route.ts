import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { Access, Caller } from './authentication.js';
import type { BinaryBody, EncodedJson } from './response-bodies.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type HandlerResult<Schema> = Schema extends z.ZodType
  ? z.output<Schema> | EncodedJson<z.output<Schema>>
  : BinaryBody | void;

interface HandlerInput<RouteAccess extends Access, Params, Query, Body> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  caller: Caller<RouteAccess>;
  context: AppContext;
  request: Request;
  response: Response;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/reports/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** Schema of a JSON request body. */
  body?: Body;
  /** Defaults to 64 kB. */
  maxBodyBytes?: number;
  /** A request body that is not JSON. `parser` runs after authentication; `schema` only documents the body. */
  binaryBody?: { mediaType: string; schema: z.ZodType; parser: RequestHandler };
  /** Schema of the JSON response. Without it or `responseMediaType`, the status is 204. */
  response?: Result;
  /** Media type of the `BinaryBody` that the handler returns. */
  responseMediaType?: string;
  status?: number;
  handler(
    this: void,
    input: HandlerInput<RouteAccess, Params, Query, Body>,
  ): NoInfer<HandlerResult<Result> | Promise<HandlerResult<Result>>>;
}

type ObjectSchema = z.ZodObject | undefined;
type AnySchema = z.ZodType | undefined;

export type Route = RouteDefinition<Access, ObjectSchema, ObjectSchema, AnySchema, AnySchema>;

/** Declares a route once. Its schemas give request validation, the handler's types and the OpenAPI operation. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Body extends AnySchema = undefined,
  Result extends AnySchema = undefined,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.responseMediaType ? 200 : 204);
}
