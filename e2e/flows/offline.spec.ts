import { stat } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import type { LessonDetail } from '@/infrastructure/http/api.gen';

import { createAccount, openSignedIn, submitClip } from '../support/accounts';
import { getButton, openCapture, recordClip, uploadClip } from '../support/capture';
import { getReferenceClipPath } from '../support/clips';
import { createJabClip } from '../support/generatedClips';
import { disconnectNetwork, reconnectNetwork, waitUntilCached } from '../support/offline';
import { getUploadOffset, listStatuses, stallUploadAt } from '../support/uploads';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

function getVerdict(page: Page) {
  return page.getByRole('heading', { name: /^(Pass|Fail)$/ });
}

test('acceptance 8: a clip recorded in airplane mode is a draft, and uploads on reconnection', async ({
  page,
}) => {
  const account = await openCapture(page);
  await disconnectNetwork(page);

  await recordClip(page);
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  expect(await listStatuses(account)).toEqual([]);

  await reconnectNetwork(page);
  await expect(getVerdict(page)).toBeVisible();
  expect(await listStatuses(account)).toEqual(['done']);
});

test('a draft survives a restart, and a toast offers its result', async ({ page }) => {
  await openCapture(page);
  await disconnectNetwork(page);
  await uploadClip(page, getReferenceClipPath('jab'));
  await expect(page.getByText('Saved as a draft')).toBeVisible();

  await page.goto('/history');
  await expect(page.getByText('1 clip uploads when you reconnect')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Jab.*Draft/ })).toBeVisible();

  await reconnectNetwork(page);
  await getButton(page, 'See result').click();
  await expect(getVerdict(page)).toBeVisible();
});

test('an upload that is cut half-way sends only the remaining bytes after a restart', async ({ page }) => {
  const clipPath = await createJabClip(15);
  const sizeBytes = (await stat(clipPath)).size;
  const account = await openCapture(page);
  await stallUploadAt(page, sizeBytes / 2);
  const stalledChunk = page.waitForRequest((request) => getUploadOffset(request) >= sizeBytes / 2);
  await uploadClip(page, clipPath);
  const storedBytes = getUploadOffset(await stalledChunk);

  await disconnectNetwork(page);
  await page.reload();
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  let resentBytes = 0;
  page.on('request', (request) => {
    if (getUploadOffset(request) >= 0) resentBytes += request.postDataBuffer()?.length ?? 0;
  });
  await reconnectNetwork(page);

  await expect(getVerdict(page)).toBeVisible();
  expect(resentBytes).toBe(sizeBytes - storedBytes);
  expect(await listStatuses(account)).toEqual(['done']);
});

test('a seen lesson, History, a result and the profile open offline after a cold start', async ({ page }) => {
  const account = await createAccount();
  const { id } = await submitClip(account, 'jab');
  const { introduction } = (await account.api.get<LessonDetail>('/lessons/jab')).data;
  await openSignedIn(page, account, '/lesson/jab');
  await expect(page.getByText(introduction)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  for (const text of [id, '"introduction"', '"strengths"']) await waitUntilCached(page, text);

  await disconnectNetwork(page);

  await page.goto('/lesson/jab');
  await expect(page.getByText(introduction)).toBeVisible();
  await page.goto(`/submission/${id}/result`);
  await expect(getVerdict(page)).toBeVisible();
  await page.goto('/history');
  await expect(page.getByRole('button', { name: /^Jab.*(Pass|Fail)/ })).toBeVisible();
  await expect(
    page.getByText('You’re offline. Updates resume when you reconnect.').filter({ visible: true }),
  ).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Technique' })).toBeVisible();
});
