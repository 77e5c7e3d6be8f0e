import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn, submitClip } from '../support/accounts';

test('acceptance 10: a style change updates the recommendation on Home and keeps the XP', async ({
  page,
}) => {
  const account = await createAccount({ styleId: 'muay_tae' });
  const { result } = await submitClip(account, 'jab');
  await openSignedIn(page, account);
  await expect(page.getByText('Rear round kick').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Style/ }).click();
  await page.getByRole('radio', { name: /^Muay Sok/ }).click();
  await page.getByRole('button', { name: 'Confirm Muay Sok' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('heading', { name: /horizontal elbow/i })).toBeVisible();
  await expect(page.getByText(`${result?.xpAwarded} XP ·`).first()).toBeVisible();
});

test('a new name is saved to the profile', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/settings');

  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('นักมวย <b>');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Name นักมวย <b>' })).toBeVisible();
});

test('a stance is saved to the profile', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/settings');

  await page.getByRole('radio', { name: /^Southpaw/ }).click();

  await expect.poll(async () => (await account.api.get('/profile')).data.stance).toBe('southpaw');
});
