import { type ApiErrorCode, getApiErrorCode } from '@/infrastructure/http/apiError';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  no_connection: 'No connection, try again',
  invalid_request: 'Check what you entered and try again',
  wrong_credentials: 'Wrong credentials',
  email_taken: 'That e-mail already has an account. Sign in instead.',
  invalid_reset_code: 'That code is wrong or has expired',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  lesson_locked: 'This lesson is still locked',
};

/** Words a failed request for the user. */
export function describeApiError(error: unknown): string {
  return MESSAGES[getApiErrorCode(error)] ?? 'Something went wrong, try again';
}
