import { z } from 'zod';
import { OperatorError } from './errors.js';

const requireUrl = (protocol: RegExp, example: string) =>
  z.url({
    protocol,
    error: (issue) => `${issue.input === undefined ? 'is not set' : 'is not valid'}; expected a URL such as ${example}`,
  });

const integerSchema = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requireUrl(/^postgres(ql)?$/, 'postgres://user:password@host:5432/hereabouts'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: requireUrl(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z
    .string('is not set; expected a sender such as "Hereabouts <travel@council.example>"')
    .includes('@', 'must contain an e-mail address'),
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: integerSchema.pipe(z.number().max(65535)).default(4000),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = ReturnType<typeof parseConfig>;

export function parseConfig(environment: NodeJS.ProcessEnv) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    /** Number of reverse proxies in front of the server. With 0, X-Forwarded-For is ignored. */
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    logLevel: values.LOG_LEVEL,
  };
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new OperatorError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
}
