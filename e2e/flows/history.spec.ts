import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn } from '../support/accounts';

test('acceptance 11: History shows the empty state without submissions', async ({ page }) => {
  await openSignedIn(page, await createAccount());

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('heading', { name: 'No submissions yet – start a lesson' })).toBeVisible();
});
