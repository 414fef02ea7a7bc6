/** Writes openapi.json from the route definitions, then the app's types and domain rules from openapi.json. */
import { mkdir, writeFile } from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { buildOpenApiDocument } from '../src/http/openapi.js';
import { apiRoutes } from '../src/routes.js';

const OPENAPI_FILE = new URL('../openapi.json', import.meta.url);
const APP_OUTPUT_DIRECTORY = new URL('../../src/shared/api/generated/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

const document = buildOpenApiDocument(apiRoutes);
await writeFile(OPENAPI_FILE, `${JSON.stringify(document, null, 2)}\n`);

const types = astToString(await openapiTypeScript(OPENAPI_FILE, { defaultNonNullable: false }));
const rules = `export const DOMAIN_RULES = ${JSON.stringify(document['x-domain-rules'], null, 2)} as const;\n`;
await mkdir(APP_OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('schema.ts', APP_OUTPUT_DIRECTORY), HEADER + types);
await writeFile(new URL('domain-rules.ts', APP_OUTPUT_DIRECTORY), HEADER + rules);
