import { expect, test } from '@playwright/test';

import { createAccount, createEmail, openSignedIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/network';

test('sign-in', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Continue with/ })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong credentials')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-credentials');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-up', async ({ page }) => {
  await page.goto('/sign-up');
  await expect(page.getByLabel('Name')).toBeVisible();
  await captureScreen(page, 'sign-up');

  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await captureScreen(page, 'sign-up-invalid');
});

test('password reset', async ({ page }) => {
  await page.goto('/reset-password');
  await page.getByLabel('E-mail').fill(createEmail());
  await captureScreen(page, 'reset-password');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill('123456');
  await page.getByLabel('New password').fill('a-new-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'reset-password-wrong-code');
});

test('style picker', async ({ page }) => {
  await openSignedIn(page, await createAccount({}));
  await expect(page.getByRole('radio')).toHaveCount(8);
  await captureScreen(page, 'style-picker');

  await page.getByRole('radio', { name: /^Muay Tae/ }).click();
  await captureScreen(page, 'style-picker-selected', { isScrolled: true });
});

test('style picker while loading', async ({ page }) => {
  await stallRequests(page, '/styles');
  await openSignedIn(page, await createAccount({}));
  await expect(page.getByRole('heading', { name: 'Pick your style' })).toBeVisible();
  await captureScreen(page, 'style-picker-loading');
});

test('style picker after an error', async ({ page }) => {
  await failRequests(page, '/styles');
  await openSignedIn(page, await createAccount({}));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'style-picker-error');
});

test('a session without a cached profile', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('session', '{"userId":"user","token":"token"}'));
  await failRequests(page, '/profile');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'connecting-error');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('error boundary', async ({ page }) => {
  await page.route('**/auth/providers', (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
