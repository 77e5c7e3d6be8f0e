import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/network';
import { waitForVideos } from '../support/video';

const VIDEO_PATH_PATTERN = '/media/**/*.mp4';

test('lesson video on a criterion, then in full screen', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/lesson/jab');
  await waitForVideos(page, 1);
  await page.getByRole('button', { name: /Rear hand covers/ }).click();
  await captureScreen(page, 'lesson-video-criterion');

  await page.getByRole('button', { name: 'Full screen' }).click();
  await waitForVideos(page, 2);
  await captureScreen(page, 'lesson-video-full-screen');
});

test('lesson video loading', async ({ page }) => {
  await stallRequests(page, VIDEO_PATH_PATTERN);
  await openSignedIn(page, await createAccount(), '/lessons');
  await page.getByRole('button', { name: /^Cross/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading video' })).toBeVisible();
  await captureScreen(page, 'lesson-video-loading');
});

test('lesson video error', async ({ page }) => {
  await failRequests(page, VIDEO_PATH_PATTERN);
  await openSignedIn(page, await createAccount(), '/lesson/jab');
  await expect(page.getByText('The video didn’t load')).toBeVisible();
  await captureScreen(page, 'lesson-video-error');
});
