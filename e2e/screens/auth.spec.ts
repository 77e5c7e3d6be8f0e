import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Mongkon' })).toBeVisible();
  await captureScreen(page, 'sign-in');
});
