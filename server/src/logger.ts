import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** Drizzle's message and PostgreSQL's `detail` contain parameter values, so neither is logged. */
function serializeError(error: unknown) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  return cause instanceof Error ? { message: cause.message, stack: cause.stack, query } : { query };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
