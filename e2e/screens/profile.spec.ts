import { expect, test } from '@playwright/test';

import type { ProfileStats, UserProfile } from '@/infrastructure/http/api.gen';

import { createAccount, getTrainedAccount, openSignedIn, submitClip } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { disconnectNetwork } from '../support/offline';

const SCREENS = [
  { name: 'profile', path: '/profile', loadedText: 'Your weapons' },
  { name: 'category', path: '/category/guard', loadedText: 'Lessons that train it' },
  { name: 'weapon', path: '/weapon/kick', loadedText: /^Master(y|ed)$/ },
  { name: 'ranks', path: '/ranks', loadedText: 'Your rank' },
  { name: 'milestones', path: '/milestones', loadedText: 'Fight camp' },
];

for (const { name, path, loadedText } of SCREENS) {
  test(`${name} without results`, async ({ page }) => {
    await openSignedIn(page, await createAccount(), path);
    await expect(page.getByText(loadedText)).toBeVisible();
    await captureScreen(page, `${name}-new`, { isScrolled: true });
  });

  test(`${name} after eight weeks, online and offline`, async ({ page }) => {
    await openSignedIn(page, await getTrainedAccount(), path);
    await expect(page.getByText(loadedText)).toBeVisible();
    await captureScreen(page, name, { isScrolled: true });

    await disconnectNetwork(page);
    await captureScreen(page, `${name}-offline`);
  });
}

test('profile with one result', async ({ page }) => {
  const account = await createAccount({ styleId: 'muay_sok' });
  await submitClip(account, 'jab');
  await openSignedIn(page, account, '/profile');
  await expect(page.getByRole('heading', { name: 'Technique' })).toBeVisible();
  await captureScreen(page, 'profile-one-result', { isScrolled: true });
});

test('profile with a name of 40 characters', async ({ page }) => {
  const displayName = 'Southpaw Champion of the Northern Valley';
  await openSignedIn(page, await createAccount({ styleId: 'muay_bouk', displayName }), '/profile');
  await expect(page.getByRole('heading', { name: displayName })).toBeVisible();
  await captureScreen(page, 'profile-long-name');
});

test('fighter card at every rank', async ({ context }) => {
  test.slow();
  const account = await getTrainedAccount();
  const { ranks } = (await account.api.get<ProfileStats>('/profile/stats')).data;

  for (const rank of ranks) {
    // Earning every rank would take dozens of analyses, so the profile response is replaced.
    const profile: UserProfile = {
      ...account.profile,
      timeZone: 'UTC',
      rank,
      level: rank.minLevel,
      levelStartXp: rank.minXp,
      totalXp: rank.minXp + 60,
      nextLevelXp: rank.minXp + 100,
    };
    const page = await context.newPage();
    await page.route(`${API_URL}/profile`, (route) => route.fulfill({ json: profile }));
    await page.addInitScript(() => localStorage.removeItem('query-cache'));
    await openSignedIn(page, account);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByRole('button', { name: rank.name })).toBeVisible();
    await captureScreen(page, `profile-rank-${rank.id}`);

    await page.getByRole('button', { name: rank.name }).click();
    await captureScreen(page, `ranks-${rank.id}`);
    await page.close();
  }
});
