import { expect, type Page, test } from '@playwright/test';

import { createAccount, openSignedIn, PASSWORD, signUp } from '../support/accounts';
import { readMail } from '../support/mail';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

test('acceptance 1: a new account sees 8 styles and cannot reach Home until it picks one', async ({
  page,
}) => {
  await signUp(page);
  await expect(page.getByRole('radio')).toHaveCount(8);

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Choose a style' })).toBeDisabled();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.getByRole('radio', { name: /^Muay Khao/ }).click();
  await page.getByRole('button', { name: 'Confirm Muay Khao' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a later sign-in opens Home', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/');

  await submitSignIn(page, email, PASSWORD);

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a wrong password shows "Wrong credentials"', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/');

  await submitSignIn(page, email, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText('Wrong credentials');
});

test('social login signs in through the identity provider', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Continue with Test Provider' }).click();

  await expect(page.getByRole('heading', { name: 'Pick your style' })).toBeVisible();
});

test('an e-mailed code resets the password and signs in', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  const code = /^\d{6}$/m.exec(await readMail(email));
  await page.getByLabel('Code', { exact: true }).fill(String(code));
  await page.getByLabel('New password').fill('a-new-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('sign-out revokes the token', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/settings');

  await signOut(page);

  await expect(account.api.get('/profile')).rejects.toThrow('401');
});

test('sign-out leaves nothing of the user in storage', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/settings');

  await signOut(page);

  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .not.toContain(account.profile.id);
});

test('deleting the account signs out and sends a confirmation', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/settings');

  await page.getByRole('button', { name: /^Delete account/ }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await readMail(account.email)).toMatch(/deleted/);
});
