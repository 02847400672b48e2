import { z } from 'zod';
import { modelConfigSchema } from './llm/config.js';

function createIntegerSchema(min: number, max: number, defaultValue: number) {
  return z.coerce.number().int().min(min).max(max).default(defaultValue);
}

/** The settings of every process, and all that `migrate` needs. */
export const baseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 100, 10),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export const apiConfigSchema = baseConfigSchema.extend({
  ...modelConfigSchema.shape,
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535, 3000),
  // No default is safe: too low shares one sign-in limit, too high trusts the client.
  TRUSTED_PROXY_COUNT: z
    .string()
    .pipe(z.coerce.number<string>().int().min(0).max(10)),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  GOOGLE_CLIENT_IDS: z
    .string()
    .default('')
    .transform(list => list.split(/[\s,]+/).filter(Boolean)),
});

export const workerConfigSchema = baseConfigSchema.extend({
  ...modelConfigSchema.shape,
  WORKER_CONCURRENCY: createIntegerSchema(1, 100, 32),
  JOB_TIMEOUT_SEC: createIntegerSchema(1, 3600, 240),
});

/** A start-up failure that the operator can correct; printed without a stack trace. */
export class StartupError extends Error {}

/**
 * Parses `environment`, where an empty variable counts as unset.
 * @throws StartupError that names every missing or invalid setting.
 */
export function readConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const settings = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(settings), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}
