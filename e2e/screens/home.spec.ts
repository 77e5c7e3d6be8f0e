import { expect, test } from '@playwright/test';

import { createAccount, getTrainedAccount, openSignedIn, submitClip } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { disconnectNetwork } from '../support/offline';

test('home without results', async ({ page }) => {
  await openSignedIn(page, await createAccount());
  await expect(page.getByRole('heading', { name: 'Your first round' })).toBeVisible();
  await captureScreen(page, 'home-new', { isScrolled: true });
});

test('home with one result', async ({ page }) => {
  const account = await createAccount({ styleId: 'muay_sok' });
  await submitClip(account, 'jab');
  await openSignedIn(page, account);
  await expect(page.getByRole('heading', { name: 'Work on these' })).toBeVisible();
  await captureScreen(page, 'home-one-result');
});

test('home after eight weeks, online and offline', async ({ page }) => {
  await openSignedIn(page, await getTrainedAccount());
  await expect(page.getByRole('heading', { name: 'Work on these' })).toBeVisible();
  await captureScreen(page, 'home', { isScrolled: true });

  await disconnectNetwork(page);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'home-offline');
});
