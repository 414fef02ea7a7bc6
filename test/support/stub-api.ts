import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '@/shared/api/client';

export interface RecordedRequest {
  /** Such as "GET /stops". */
  route: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  /** Parsed JSON, or the FormData of an upload. */
  body: ReturnType<typeof JSON.parse>;
}

class Reply {
  constructor(
    readonly status: number,
    readonly data?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

/** The body of a 200 response, a `Reply`, or a function of the request that returns or resolves to either. */
type Stub = ((request: RecordedRequest) => unknown) | object;

export function replyWith(status: number, data?: unknown, headers?: Record<string, string>) {
  return new Reply(status, data, headers);
}

export function replyWithProblem(status: number, code: string) {
  return new Reply(status, { status, code, detail: `Stubbed ${code}` });
}

export function replyNever() {
  return new Promise<never>(() => undefined);
}

function matchesRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/\/:\w+/g, '/[^/]+')}$`).test(route);
}

/** Replaces the HTTP transport. Keys are "GET /reports/:id"; a request with no stub fails as an unreachable server does. */
export function stubApi(initialStubs: Record<string, Stub>) {
  const stubs = { ...initialStubs };
  const requests: RecordedRequest[] = [];

  apiClient.defaults.adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);

    const stub =
      stubs[request.route] ?? Object.entries(stubs).find(([pattern]) => matchesRoute(pattern, request.route))?.[1];
    if (!stub) throw new AxiosError(`No stub for ${request.route}`, AxiosError.ERR_NETWORK, config);

    const result = typeof stub === 'function' ? await stub(request) : stub;
    const { status, data, headers } = result instanceof Reply ? result : new Reply(200, result);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };

  return {
    requests,
    getRequests: (pattern: string) => requests.filter((request) => matchesRoute(pattern, request.route)),
    /** Adds or replaces stubs. */
    stub: (newStubs: Record<string, Stub>) => void Object.assign(stubs, newStubs),
  };
}
