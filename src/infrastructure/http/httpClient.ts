import axios, { type AxiosError } from 'axios';

import { API_URL } from '@/config/environment';

import { getApiErrorCode } from './apiError';
import { getSession, setSession } from '../session/sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

export function getAuthorizationHeader(): string | undefined {
  const session = getSession();
  return session ? `Bearer ${session.token}` : undefined;
}

httpClient.interceptors.request.use((request) => {
  request.headers.Authorization ??= getAuthorizationHeader();
  return request;
});

httpClient.interceptors.response.use(undefined, (error: AxiosError) => {
  // A late refusal of an earlier token must not end the current session.
  const usedCurrentToken = error.config?.headers.Authorization === getAuthorizationHeader();
  if (getApiErrorCode(error) === 'unauthenticated' && usedCurrentToken) setSession(null);
  throw error;
});
