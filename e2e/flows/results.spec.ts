import { expect, test } from '@playwright/test';

import type { UserProfile } from '@/infrastructure/http/api.gen';

import { createAccount, openSignedIn, submitClip } from '../support/accounts';
import { getFaultyClipPath } from '../support/clips';

test('acceptance 5: one criterion below its threshold makes a Fail despite a passing overall score', async ({
  page,
}) => {
  const account = await createAccount();
  const { id } = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  await openSignedIn(page, account, `/submission/${id}/result`);

  await expect(page.getByRole('heading', { name: 'Fail' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Score [789]\d of 100$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /: failed/ })).toHaveText([/^Rear hand covers/]);
});

test('acceptance 9: deleting one of three submissions leaves two in History and the total XP unchanged', async ({
  page,
}) => {
  const account = await createAccount();
  await Promise.all(['jab', 'jab', 'jab'].map((lessonId) => submitClip(account, lessonId)));
  const fetchTotalXp = async () => (await account.api.get<UserProfile>('/profile')).data.totalXp;
  const expectedTotalXp = await fetchTotalXp();
  await openSignedIn(page, account, '/history');
  const rows = page.getByRole('button', { name: /^Jab/ });
  await expect(rows).toHaveCount(3);

  await rows.first().click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete submission' }).click();

  await expect(rows).toHaveCount(2);
  expect(await fetchTotalXp()).toBe(expectedTotalXp);
});

test('a pass that gains a level is celebrated, and Done leads to Home', async ({ page }) => {
  const account = await createAccount({ styleId: 'muay_mat' });
  const { id } = await submitClip(account, 'jab');
  await openSignedIn(page, account, `/submission/${id}/result`);

  await expect(page.getByRole('heading', { name: 'Level 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
