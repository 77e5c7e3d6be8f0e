import { expect, type Page, test } from '@playwright/test';

import { createAccount, openSignedIn, submitClip } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getFaultyClipPath } from '../support/clips';
import { failRequests, stallRequests } from '../support/network';
import { waitForVideos } from '../support/video';

/** Opens the latest of a failed and a passed jab from History. */
async function openLatestJab(page: Page, prepareNetwork?: () => Promise<void>) {
  const account = await createAccount();
  await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  await submitClip(account, 'jab');
  await openSignedIn(page, account, '/history');
  const latestRow = page.getByRole('button', { name: /^Jab/ }).first();
  await expect(latestRow).toBeVisible();
  await prepareNetwork?.();
  await latestRow.click();
}

test('detail on the moment of a fault, then its deletion', async ({ page }) => {
  const account = await createAccount();
  const { id } = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  await openSignedIn(page, account, `/submission/${id}?criterionId=jab.guard`);
  await waitForVideos(page, 2);
  await captureScreen(page, 'detail-moment', { isScrolled: true });

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen(page, 'detail-delete');
});

test('detail of a kick, then compare with the coach', async ({ page }) => {
  const account = await createAccount();
  const { id } = await submitClip(account, 'rear_body_kick');
  await openSignedIn(page, account, `/submission/${id}?criterionId=rear_body_kick.kick_height`);
  await waitForVideos(page, 2);
  await captureScreen(page, 'detail');

  await page.getByRole('button', { name: 'Next frame' }).click();
  await page.getByRole('switch', { name: 'Tracking' }).click();
  await captureScreen(page, 'detail-tracking-off');

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/submission/${id}/compare`);
  await waitForVideos(page, 2);
  await captureScreen(page, 'compare-first-attempt');
});

test('compare with an earlier rep', async ({ page, context }) => {
  // Without autoplay both clips stay on their peaks.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openLatestJab(page);
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByText('This rep')).toBeVisible();
  await waitForVideos(page, 2);
  await captureScreen(page, 'compare', { isScrolled: true });

  await page.getByRole('button', { name: 'Choose an earlier rep' }).click();
  await captureScreen(page, 'compare-picker');

  await page.getByRole('button', { name: 'Close' }).click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Coach' }).click();
  await expect(page.getByText('Not saved on your phone yet')).toBeVisible();
  await captureScreen(page, 'compare-offline');
});

test('detail offline without a saved clip', async ({ page, context }) => {
  await openLatestJab(page, () => context.setOffline(true));
  await expect(page.getByText('Not saved on your phone yet')).toBeVisible();
  await captureScreen(page, 'detail-offline');
});

test('detail while the clip loads', async ({ page }) => {
  await openLatestJab(page, () => stallRequests(page, '/submissions/**'));
  await expect(page.getByRole('progressbar', { name: 'Loading clip' })).toBeVisible();
  await captureScreen(page, 'detail-loading');
});

test('detail when the clip fails to load', async ({ page }) => {
  await openLatestJab(page, () => failRequests(page, '/submissions/*'));
  await expect(page.getByText('The video didn’t load')).toBeVisible();
  await captureScreen(page, 'detail-error');
});

test('detail when the pose track fails to load', async ({ page }) => {
  await openLatestJab(page, () => failRequests(page, '/submissions/*/pose-track'));
  await waitForVideos(page, 2);
  await captureScreen(page, 'detail-tracking-error');
});
