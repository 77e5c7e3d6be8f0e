import { expect, test } from '@playwright/test';

import { createAccount, openSignedIn } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/network';

const SCREENS = [
  { name: 'home', path: '/', apiPath: '/lessons' },
  { name: 'lessons', path: '/lessons', apiPath: '/lessons' },
  { name: 'lesson', path: '/lesson/jab', apiPath: '/lessons/jab' },
  { name: 'profile', path: '/profile', apiPath: '/profile/stats' },
  { name: 'category', path: '/category/guard', apiPath: '/profile/**' },
  { name: 'weapon', path: '/weapon/kick', apiPath: '/lessons' },
  { name: 'ranks', path: '/ranks', apiPath: '/profile/stats' },
  { name: 'milestones', path: '/milestones', apiPath: '/profile/stats' },
];

for (const { name, path, apiPath } of SCREENS) {
  test(`${name} loading`, async ({ page }) => {
    await stallRequests(page, apiPath);
    await openSignedIn(page, await createAccount(), path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} error`, async ({ page }) => {
    await failRequests(page, apiPath);
    await openSignedIn(page, await createAccount(), path);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
