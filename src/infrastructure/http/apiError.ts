import { isAxiosError } from 'axios';

import type { Error as ErrorBody, ErrorCode } from './api.gen';

/** The server's error code, or `no_connection` when no response arrived. */
export type ApiErrorCode = ErrorCode | 'no_connection';

export function getApiErrorCode(error: unknown): ApiErrorCode {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return 'internal';
  if (!error.response) return 'no_connection';
  // A proxy in front of the API answers without the API's error body.
  return error.response.data?.code ?? 'unavailable';
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return ['no_connection', 'unavailable', 'internal', 'rate_limited'].includes(getApiErrorCode(error));
}
