import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

import type { ProfileUpdate, Session, Submission } from '@/infrastructure/http/api.gen';

import { getReferenceClipPath } from './clips';
import { API_URL, USES_DEV_SERVERS } from './environment';

export const PASSWORD = 'e2e-password';

export interface Account extends Session {
  email: string;
  /** Calls the API as this user. */
  api: AxiosInstance;
}

export function createEmail(): string {
  return `trainee-${randomUUID().slice(0, 8)}@example.com`;
}

async function requestAccount(route: string, body: { email: string; password: string }): Promise<Account> {
  const { data: session } = await axios.post<Session>(API_URL + route, body);
  const api = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${session.token}` } });
  return { ...session, email: body.email, api };
}

export async function createAccount(profile: ProfileUpdate = { styleId: 'muay_tae' }): Promise<Account> {
  const account = await requestAccount('/auth/register', { email: createEmail(), password: PASSWORD });
  await account.api.patch('/profile', { displayName: 'Trainee', ...profile });
  return account;
}

/** The dev server's test login with eight weeks of results. Tests share it, so they only read it. */
export function getTrainedAccount(): Promise<Account> {
  return requestAccount('/auth/login', { email: 'fighter@example.com', password: 'mongkon-dev' });
}

/** Submits a clip through the API, and waits for its outcome and any playback copy. */
export async function submitClip(
  { api }: Account,
  lessonId: string,
  clipPath = getReferenceClipPath(lessonId),
): Promise<Submission> {
  const clip = await readFile(clipPath);
  const request = { id: randomUUID(), lessonId, source: 'upload', durationSec: 3, sizeBytes: clip.length };
  let submission = (await api.post<Submission>('/submissions', request)).data;
  await api.put(String(submission.uploadUrl), clip, {
    headers: { 'Tus-Resumable': '1.0.0', 'Content-Type': 'application/offset+octet-stream' },
  });
  await expect(async () => {
    submission = (await api.get<Submission>(`/submissions/${request.id}`)).data;
    expect(submission.status === 'failed' || submission.clipUrl !== null).toBe(true);
  }).toPass();
  return submission;
}

/** Creates an account through the sign-up form. */
export async function signUp(page: Page): Promise<void> {
  await page.goto('/sign-up');
  await page.getByLabel('Name').fill('Trainee');
  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Opens `path` as `account`, by writing the session into the preview's secure store once. */
export async function openSignedIn(page: Page, account: Account, path = '/'): Promise<void> {
  // Metro would reload the page whenever a source file changes during the test.
  if (USES_DEV_SERVERS) await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript(
    (session) => {
      if (sessionStorage.getItem(session.token)) return;
      sessionStorage.setItem(session.token, 'written');
      localStorage.setItem('session', JSON.stringify(session));
    },
    { userId: account.profile.id, token: account.token },
  );
  await page.goto('/');
  // The route guards admit a deep link only when the profile is in the offline cache.
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('"authSubject"'));
  if (path !== '/') await page.goto(path);
}
