import { z } from 'zod';

const ConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TOKEN_SECRET: z.string().min(32),
  STORAGE_DIRECTORY: z.string().min(1),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Shiftmark <shiftmark@localhost>'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof ConfigSchema>;

/** An operator error, reported as one line without a stack trace. */
export class StartupError extends Error {}

export function parseSettings<Schema extends z.ZodType>(schema: Schema, values: unknown): z.output<Schema> {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid settings. ${messages.join('; ')}`);
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseSettings(ConfigSchema, environment);
}
