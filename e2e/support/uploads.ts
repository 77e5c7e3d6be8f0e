import type { Page, Request } from '@playwright/test';

import type { SubmissionList, SubmissionStatus } from '@/infrastructure/http/api.gen';

import type { Account } from './accounts';
import { API_URL } from './environment';

/** The offset at which a tus PATCH writes, or NaN for any other request. */
export function getUploadOffset(request: Request): number {
  return Number(request.headers()['upload-offset']);
}

/** Lets an upload reach the server up to `offset`, and leaves every later chunk unanswered. */
export async function stallUploadAt(page: Page, offset: number): Promise<void> {
  await page.route(`${API_URL}/uploads/*`, async (route) => {
    const isStalled = getUploadOffset(route.request()) >= offset;
    if (!isStalled) await route.fallback();
  });
}

/** The status of each of the account's submissions on the server, newest first. */
export async function listStatuses({ api }: Account): Promise<SubmissionStatus[]> {
  return (await api.get<SubmissionList>('/submissions')).data.items.map(({ status }) => status);
}
