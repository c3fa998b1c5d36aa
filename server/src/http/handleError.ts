import type { Context as HonoContext } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ERROR_STATUSES } from './errorCodes.js';
import { ApiError } from './errors.js';
import type { AppEnv } from './router.js';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status === 415 ? 'unsupported_media_type' : 'validation_failed', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(error: Error, c: HonoContext<AppEnv>) {
  const { code, message, fields } = convertToApiError(error);
  if (code === 'internal_error') {
    c.var.publicContext.logger.error({ error }, 'Request failed');
  }
  return c.json({ code, message, fields }, ERROR_STATUSES[code]);
}
