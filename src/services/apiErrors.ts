import { isAxiosError } from 'axios';
import { ErrorCode, type ErrorResponse } from './generated/api';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Null unless the API itself refused the request. */
export function getErrorResponse(error: unknown): ErrorResponse | null {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code && body.code in ErrorCode ? body : null;
}

export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && getErrorResponse(error) === null && (error.response?.status ?? 0) < 400;
}
