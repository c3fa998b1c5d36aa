import pg from 'pg';
import type { ErrorCode } from './errorCodes.js';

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
