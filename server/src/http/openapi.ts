import { OpenAPIRegistry, OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { DOMAIN_RULES } from '../domain-rules.js';
import { problemSchema } from './problem.js';
import { getSuccessStatus, type Route } from './route.js';

const SECURITY_BY_ACCESS: Record<Route['access'], RouteConfig['security']> = {
  public: [],
  traveller: [{ sessionToken: [] }],
  'api-key': [{ apiKey: [] }],
};

export function buildOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'apiKey', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeOperation(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Hereabouts API', version: '1.0.0' },
    'x-domain-rules': DOMAIN_RULES,
  });
}

function describeOperation(route: Route): RouteConfig {
  const body = route.binaryBody ?? (route.body && { mediaType: 'application/json', schema: route.body });
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params: route.params,
      query: route.query,
      body: body && { required: true, content: { [body.mediaType]: { schema: body.schema } } },
    },
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: describeResponseContent(route) },
      default: { description: 'Failure', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

function describeResponseContent({ response, responseMediaType }: Route) {
  if (responseMediaType) return { [responseMediaType]: {} };
  return response && { 'application/json': { schema: response } };
}
