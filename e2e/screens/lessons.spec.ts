import { expect, test } from '@playwright/test';

import { createAccount, getTrainedAccount, openSignedIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { disconnectNetwork } from '../support/offline';

test('lessons without results, and filtered', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/lessons');
  await expect(page.getByRole('heading', { name: 'Punches' })).toBeVisible();
  await captureScreen(page, 'lessons-new');

  await page.getByRole('radio', { name: 'Difficulty 2' }).click();
  await captureScreen(page, 'lessons-filtered');
});

test('lessons after eight weeks, then an unsaved lesson offline', async ({ page }) => {
  await openSignedIn(page, await getTrainedAccount(), '/lessons');
  await expect(page.getByRole('heading', { name: 'Punches' })).toBeVisible();
  await captureScreen(page, 'lessons', { isScrolled: true });

  await disconnectNetwork(page);
  await captureScreen(page, 'lessons-offline');

  await page.getByRole('button', { name: /^Cross/ }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreen(page, 'lesson-offline');
});

test('lesson before the first attempt', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/lesson/rear_body_kick');
  await expect(page.getByRole('button', { name: 'Try it' })).toBeVisible();
  await captureScreen(page, 'lesson', { isScrolled: true });
});

test('lesson that is passed', async ({ page }) => {
  await openSignedIn(page, await getTrainedAccount(), '/lesson/jab');
  await expect(page.getByText('Your best score')).toBeVisible();
  await captureScreen(page, 'lesson-passed', { isScrolled: true });
});

test('lesson that is locked, for a southpaw', async ({ page }) => {
  const account = await createAccount({ styleId: 'muay_khao', stance: 'southpaw' });
  await openSignedIn(page, account, '/lesson/flying_knee');
  await expect(page.getByRole('button', { name: 'Earn XP' })).toBeVisible();
  await captureScreen(page, 'lesson-locked');
});
