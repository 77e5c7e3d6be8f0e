import { create } from 'zustand';

import type { SecureStore } from '../device/device';

const STORAGE_KEY = 'session';

export interface StoredSession {
  userId: string;
  token: string;
}

interface SessionState {
  session: StoredSession | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null }));

export function getSession(): StoredSession | null {
  return useSessionStore.getState().session;
}

export function setSession(session: StoredSession | null): void {
  useSessionStore.setState({ session });
}

export async function loadSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function saveSession(secureStore: SecureStore, session: StoredSession | null): Promise<void> {
  return session
    ? secureStore.setItem(STORAGE_KEY, JSON.stringify(session))
    : secureStore.removeItem(STORAGE_KEY);
}
