import type { Context as HonoContext } from 'hono';
import { HTTPException } from 'hono/http-exception';
import pg from 'pg';
import type { Context } from '../context.js';
import { ERROR_STATUSES, type ErrorCode } from './errorCodes.js';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Maps each invalid field's path to a technical message. */
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, message, { [field]: message });
}

export function requireFound<Row>(row: Row | undefined, entityName: string, id: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${entityName} not found: id=${id}`);
  return row;
}

/** Returns a `catch` handler that replaces a violation of a named constraint with its ApiError. */
export function mapConstraintErrors(errorsByConstraint: Record<string, ApiError>) {
  return (error: unknown): never => {
    const cause = error instanceof Error ? error.cause : undefined;
    const constraint = cause instanceof pg.DatabaseError ? cause.constraint : undefined;
    throw errorsByConstraint[constraint ?? ''] ?? error;
  };
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status === 415 ? 'unsupported_media_type' : 'validation_failed', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError<Env extends { Variables: { publicContext: Context } }>(
  error: Error,
  c: HonoContext<Env>,
) {
  const { code, message, fields } = convertToApiError(error);
  if (code === 'internal_error') {
    c.get('publicContext').logger.error({ error, method: c.req.method, path: c.req.path }, 'Request failed');
  }
  return c.json({ code, message, fields }, ERROR_STATUSES[code]);
}
