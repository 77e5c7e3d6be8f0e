import { expect, test } from '@playwright/test';

import { createAccount, getTrainedAccount, openSignedIn, submitClip } from '../support/accounts';
import { getFaultyClipPath } from '../support/clips';

test('acceptance 6: a first pass adds base XP × score × style weight and marks the lesson passed', async ({
  page,
}) => {
  // Jab has 100 base XP and Muay Tae weights it 1.0, so its XP equals its score.
  const account = await createAccount({ styleId: 'muay_tae' });
  await openSignedIn(page, account, '/lessons');
  const jabRow = page.getByRole('button', { name: /^Jab Mat Na/ });
  await expect(jabRow).toContainText('Available');

  const { result } = await submitClip(account, 'jab');

  await expect(jabRow).toContainText('Passed');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByLabel(`Total XP: ${result?.overallScore}`, { exact: true })).toBeVisible();
  await expect(page.getByLabel(/^Passed: 1 \//)).toBeVisible();
});

test('a chart point shows its score and opens its submission', async ({ page }) => {
  const account = await createAccount();
  const firstSubmission = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  await submitClip(account, 'jab');
  await openSignedIn(page, account, '/profile');
  await page.getByRole('radio', { name: 'Guard' }).click();
  const guardResult = firstSubmission.result?.criterionResults.find(({ category }) => category === 'guard');

  await page.getByRole('group', { name: 'Scores, oldest first' }).getByRole('button').first().click();
  await page.getByText(`${guardResult?.score} · `).click();

  await expect(page).toHaveURL(`/submission/${firstSubmission.id}`);
});

test('a drag across the chart selects the point where it ends', async ({ page }) => {
  await openSignedIn(page, await getTrainedAccount(), '/category/guard');
  const points = page.getByRole('group', { name: 'Scores, oldest first' }).getByRole('button');
  const firstPointLabel = await points.first().getAttribute('aria-label');

  await points.last().dragTo(points.first(), { steps: 10 });

  await expect(page.getByText(String(firstPointLabel).replace(/^Score (\d+),/, '$1 ·'))).toBeVisible();
});

test('a weakness opens its category, which leads to the lesson that trains it', async ({ page }) => {
  const account = await createAccount();
  await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  await openSignedIn(page, account, '/profile');

  await page.getByRole('group', { name: 'To work on' }).getByRole('button', { name: 'Guard' }).click();
  await expect(page.getByText('Latest comment')).toBeVisible();
  await page.getByRole('button', { name: 'Train Jab' }).click();

  await expect(page).toHaveURL('/lesson/jab');
  await expect(page.getByText('Your last tip')).toBeVisible();
});
