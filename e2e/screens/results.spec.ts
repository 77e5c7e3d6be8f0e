import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn, submitClip } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getFaultyClipPath } from '../support/clips';
import { API_URL } from '../support/environment';
import { failRequests, stallRequests } from '../support/network';
import { waitForVideos } from '../support/video';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

test('result of a fail, then of a pass that gains a level', async ({ page, context }) => {
  const account = await createAccount({ styleId: 'muay_mat' });
  const fail = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  const pass = await submitClip(account, 'jab');
  await openSignedIn(page, account, `/submission/${fail.id}/result`);
  await waitForVideos(page, 1);
  await captureScreen(page, 'result-fail', { isScrolled: true });

  await page.goto(`/submission/${pass.id}/result`);
  await expect(page.getByRole('heading', { name: 'Level 2' })).toBeVisible();
  await captureScreen(page, 'result-level-up');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'result-pass', { isScrolled: true });

  await context.setOffline(true);
  await captureScreen(page, 'result-offline');
});

test('result that gains a rank', async ({ page }) => {
  const account = await createAccount({ styleId: 'muay_mat' });
  let submission = await submitClip(account, 'jab');
  for (const lessonId of ['cross', 'rear_body_kick', 'lead_teep']) {
    if (!submission.result?.growth.newRank) submission = await submitClip(account, lessonId);
  }
  await openSignedIn(page, account, `/submission/${submission.id}/result`);
  await expect(page.getByRole('heading', { name: 'Level 3' })).toBeVisible();
  await captureScreen(page, 'result-rank-up');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'result-unlocks');
});

test('result with a criterion that was not visible', async ({ page }) => {
  const account = await createAccount();
  await submitClip(account, 'rear_body_kick');
  const { id } = await submitClip(
    account,
    'rear_body_kick',
    getFaultyClipPath('rear_body_kick_hidden_guard'),
  );
  await openSignedIn(page, account, `/submission/${id}/result`);
  await waitForVideos(page, 1);
  await captureScreen(page, 'result-not-visible', { isScrolled: true });
});

test('result with long text, before the playback copy exists', async ({ page }) => {
  const account = await createAccount();
  const submission = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  const result = submission.result!;
  result.summary = 'Every criterion passed, but a Pass needs an overall score of 70';
  result.criterionResults.forEach((criterion) => (criterion.title += ' from the first rep to the last one'));
  const json = { ...submission, lessonTitle: 'Check and counter with a rear round kick', clipUrl: null };
  await page.route(`${API_URL}/submissions/${submission.id}`, (route) => route.fulfill({ json }));
  await stallRequests(page, '/submissions');
  await openSignedIn(page, account, `/submission/${submission.id}/result`);
  await expect(page.getByTestId('skeleton')).toBeVisible();
  await captureScreen(page, 'result-long-text');

  await page.getByText('See the moment').first().click();
  await expect(page.getByRole('progressbar', { name: 'Preparing your clip' })).toBeVisible();
  await captureScreen(page, 'detail-preparing');
});

test('result loading', async ({ page }) => {
  await stallRequests(page, `/submissions/${UNKNOWN_ID}`);
  await openSignedIn(page, await createAccount(), `/submission/${UNKNOWN_ID}/result`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'result-loading');
});

test('result error', async ({ page }) => {
  await failRequests(page, `/submissions/${UNKNOWN_ID}`);
  await openSignedIn(page, await createAccount(), `/submission/${UNKNOWN_ID}/result`);
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await captureScreen(page, 'result-error');
});

test('detail of a deleted submission', async ({ page }) => {
  await openSignedIn(page, await createAccount(), `/submission/${UNKNOWN_ID}`);
  await expect(page.getByRole('heading', { name: 'This isn’t here any more' })).toBeVisible();
  await captureScreen(page, 'detail-deleted');
});
