import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn } from '../support/accounts';
import { denyPermission, getButton, openCapture, pickClip, recordClip } from '../support/capture';
import { captureScreen } from '../support/captureScreen';
import { createJabClip } from '../support/generatedClips';
import { failRequests, stallRequests } from '../support/network';
import { disconnectNetwork } from '../support/offline';

test('capture guide', async ({ page }) => {
  await openCapture(page);
  await expect(getButton(page, 'Pause')).toBeVisible();
  await captureScreen(page, 'capture-guide');

  await page.route('**/*jab.guard*', () => {});
  await getButton(page, 'Upload').click();
  await getButton(page, 'jab.guard').click();
  await expect(getButton(page, 'Fetching your video…')).toBeVisible();
  await captureScreen(page, 'capture-fetching');
});

test('capture guide offline', async ({ page }) => {
  await failRequests(page, '/lessons/jab');
  await openCapture(page);
  await expect(getButton(page, 'Record')).toBeVisible();
  await disconnectNetwork(page);
  await expect(page.getByText('Film now and it uploads later.')).toBeVisible();
  await captureScreen(page, 'capture-offline');
});

test('capture loading', async ({ page }) => {
  await stallRequests(page, '/lessons');
  await openSignedIn(page, await createAccount(), '/lesson/jab/capture');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'capture-loading');
});

test('capture error', async ({ page }) => {
  await failRequests(page, '/lessons');
  await openSignedIn(page, await createAccount(), '/lesson/jab/capture');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'capture-error');
});

test('capture problems', async ({ page }) => {
  await openCapture(page);
  await pickClip(page, await createJabClip(20));
  await expect(page.getByText('That clip is too long')).toBeVisible();
  await captureScreen(page, 'capture-too-long');

  await pickClip(page, __filename);
  await expect(page.getByText('We couldn’t open that video')).toBeVisible();
  await captureScreen(page, 'capture-unreadable');

  await denyPermission(page, 'camera');
  await getButton(page, 'Record').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'capture-camera-denied');

  await denyPermission(page, 'gallery');
  await getButton(page, 'Upload').click();
  await expect(page.getByText('Access to your videos is off')).toBeVisible();
  await captureScreen(page, 'capture-gallery-denied');
});

test('camera', async ({ page }) => {
  await page.clock.install();
  await openCapture(page);
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await captureScreen(page, 'camera');

  await page.clock.pauseAt(Date.now() + 5000);
  await getButton(page, 'Start recording').click();
  await page.clock.runFor(2000);
  await expect(page.getByRole('timer')).toHaveText('3');
  await captureScreen(page, 'camera-countdown');

  await page.clock.runFor(3000);
  await expect(page.getByRole('timer', { name: /^Recording/ })).toBeVisible();
  await captureScreen(page, 'camera-recording');
});

test('camera in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 852, height: 393 });
  await openCapture(page);
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await page.screenshot({ path: 'screenshots/landscape/camera.png' });

  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.screenshot({ path: 'screenshots/landscape/camera-countdown.png' });
});

test('capture preview', async ({ page }) => {
  await openCapture(page);
  await recordClip(page);
  await captureScreen(page, 'capture-preview');

  await getButton(page, 'Back').click();
  await expect(page.getByText('Discard this recording?')).toBeVisible();
  await captureScreen(page, 'capture-discard');
});
