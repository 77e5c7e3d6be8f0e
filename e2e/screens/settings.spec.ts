import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';

test('settings', async ({ page, context }) => {
  await openSignedIn(page, await createAccount(), '/settings');
  await expect(page.getByText('The kicker').last()).toBeVisible();
  await captureScreen(page, 'settings', { isScrolled: true });

  await context.setOffline(true);
  await page.getByRole('radio', { name: /^Southpaw/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-offline');
});

for (const { row, heading, name } of [
  { row: /^Name/, heading: 'Edit name', name: 'settings-name' },
  { row: /^Style/, heading: 'Change style', name: 'settings-style' },
  { row: /^Sign out/, heading: 'Sign out?', name: 'settings-sign-out' },
  { row: /^Delete account/, heading: 'Delete your account?', name: 'settings-delete-account' },
]) {
  test(name, async ({ page }) => {
    await openSignedIn(page, await createAccount(), '/settings');
    await page.getByRole('button', { name: row }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, name);
  });
}
