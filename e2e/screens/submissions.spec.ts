import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import type { Submission } from '@/infrastructure/http/api.gen';

import { createAccount, getTrainedAccount, openSignedIn, submitClip } from '../support/accounts';
import { getButton, uploadClip } from '../support/capture';
import { captureScreen } from '../support/captureScreen';
import { getReferenceClipPath } from '../support/clips';
import { API_URL } from '../support/environment';
import { createJabClip } from '../support/generatedClips';
import { failRequests, stallRequests } from '../support/network';
import { disconnectNetwork, reconnectNetwork } from '../support/offline';
import { stallUploadAt } from '../support/uploads';

const STATES: Record<string, Partial<Submission>> = {
  analysing: { status: 'analysing' },
  'no-pose': { status: 'failed', errorCode: 'no_pose', errorDetail: 'partial_body' },
  'other-technique': {
    status: 'failed',
    errorCode: 'technique_not_detected',
    errorDetail: 'rear_round_kick',
  },
  unsupported: { status: 'failed', errorCode: 'unsupported_video', thumbnailUrl: null },
  'analysis-failed': { status: 'failed', errorCode: 'analysis_failed', thumbnailUrl: null },
  'upload-failed': { status: 'failed', errorCode: 'upload_failed', thumbnailUrl: null },
  cancelled: {
    status: 'cancelled',
    thumbnailUrl: null,
    lessonTitle: 'Check, catch and counter with a spinning elbow',
  },
};

/** Serves one real verdict and, made from it, a submission in each of STATES. */
async function openEveryState(page: Page) {
  const account = await createAccount();
  const verdict = await submitClip(account, 'jab');
  const submissions = Object.values(STATES).map((state) => ({
    ...verdict,
    id: randomUUID(),
    result: null,
    ...state,
  }));
  await page.route(`${API_URL}/submissions`, (route) =>
    route.fulfill({ json: { items: [...submissions, verdict], nextCursor: null } }),
  );
  for (const json of submissions) {
    await page.route(`${API_URL}/submissions/${json.id}`, (route) => route.fulfill({ json }));
  }
  await openSignedIn(page, account, '/history');
}

test('every state of a submission', async ({ page }) => {
  await openEveryState(page);
  const rows = page.getByRole('button', { name: /\d\d:\d\d/ });
  await expect(rows.first()).toBeVisible();
  await captureScreen(page, 'history-states', { isScrolled: true });

  for (const [index, name] of Object.keys(STATES).entries()) {
    await rows.nth(index).click();
    await captureScreen(page, `progress-${name}`);
    await getButton(page, 'Back').click();
  }
});

test('from upload to draft to toast', async ({ page }) => {
  const account = await createAccount();
  await submitClip(account, 'jab');
  await stallUploadAt(page, 1_000_000);
  await openSignedIn(page, account, '/lesson/jab/capture');
  await uploadClip(page, await createJabClip(12));
  await expect(page.getByText(/^1\.0 of/)).toBeVisible();
  await captureScreen(page, 'progress-uploading');

  await disconnectNetwork(page);
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  await captureScreen(page, 'progress-draft');

  await getButton(page, 'Keep training').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-offline');

  await getButton(page, 'Discard: Jab').click();
  await captureScreen(page, 'history-discard');
  await getButton(page, 'Keep it').click();

  await reconnectNetwork(page);
  await expect(getButton(page, 'See result')).toBeVisible();
  await captureScreen(page, 'history-toast');
});

test('history', async ({ page }) => {
  await openSignedIn(page, await getTrainedAccount(), '/history');
  await expect(page.getByRole('radio', { name: 'Pass' })).toBeVisible();
  await captureScreen(page, 'history');

  await page.getByRole('button', { name: /^Filter by lesson/ }).click();
  await captureScreen(page, 'history-filter');
});

test('history without rows', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/history');
  await expect(getButton(page, 'Browse lessons')).toBeVisible();
  await captureScreen(page, 'history-empty');

  await submitClip(account, 'jab', getReferenceClipPath('cross'));
  await getButton(page, 'Dismiss').click();
  await page.getByRole('radio', { name: 'Pass' }).click();
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'history-no-match');
});

test('history and progress loading', async ({ page }) => {
  await stallRequests(page, '/submissions{,/*}');
  await openSignedIn(page, await createAccount(), '/history');
  await captureScreen(page, 'history-loading');

  await page.goto(`/submission/${randomUUID()}/progress`);
  await captureScreen(page, 'progress-loading');
});

test('history and progress errors', async ({ page }) => {
  await failRequests(page, '/submissions');
  await openSignedIn(page, await createAccount(), '/history');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'history-error');

  await page.goto(`/submission/${randomUUID()}/progress`);
  await expect(page.getByText('This isn’t here any more')).toBeVisible();
  await captureScreen(page, 'progress-deleted');
});
