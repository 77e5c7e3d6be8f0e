import { useQuery } from '@tanstack/react-query';

import { getSession, setSession } from '@/infrastructure/session/sessionStore';

import { refreshSession } from '../api/authApi';

export const TOKEN_RENEWAL_QUERY_KEY = ['token-renewal'];
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

async function renewToken(): Promise<null> {
  const session = getSession();
  const { token, profile } = await refreshSession();
  // The user may have signed out while the request was in flight.
  if (getSession() === session) setSession({ userId: profile.id, token });
  return null;
}

/** Keeps an active user signed in. The query holds no data: its age schedules one renewal a day. */
export function useTokenRenewal(): void {
  useQuery({ queryKey: TOKEN_RENEWAL_QUERY_KEY, queryFn: renewToken, staleTime: RENEWAL_INTERVAL_MS });
}
