import { expect, type Page, test } from '@playwright/test';

import type { LessonDetail, UserProfile } from '@/infrastructure/http/api.gen';

import { signUp } from '../support/accounts';
import { denyPermission, getButton, openCapture, pickClip, uploadClip } from '../support/capture';
import { getReferenceClipPath } from '../support/clips';
import { API_URL } from '../support/environment';
import { createClipWithoutPerson, createJabClip } from '../support/generatedClips';
import { listStatuses, stallUploadAt } from '../support/uploads';

async function expectRowPerCriterion(page: Page, { criteria }: LessonDetail) {
  const rows = page.getByRole('list', { name: 'Criteria' }).getByRole('listitem');
  await expect(rows).toHaveCount(criteria.length);
  for (const { title } of criteria) await expect(rows.getByText(title, { exact: true })).toBeVisible();
}

test('a new user signs up, picks a style, uploads a jab and gets a verdict by criterion', async ({
  page,
}) => {
  await signUp(page);
  await page.getByRole('radio', { name: /^Muay Mat/ }).click();
  const lessonResponse = page.waitForResponse(`${API_URL}/lessons/jab`);
  await getButton(page, 'Confirm Muay Mat').click();
  await page.getByRole('tab', { name: 'Lessons' }).click();
  await page.getByRole('button', { name: /^Jab/ }).first().click();
  await getButton(page, 'Try it').click();

  await uploadClip(page, getReferenceClipPath('jab'));

  await expect(page.getByRole('heading', { name: 'Pass', exact: true })).toBeVisible();
  await expectRowPerCriterion(page, await (await lessonResponse).json());
});

test('acceptance 2: a denied camera is explained with a link to settings, and Upload still works', async ({
  page,
}) => {
  await openCapture(page);
  await denyPermission(page, 'camera');

  await getButton(page, 'Record').click();
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();

  await getButton(page, 'Open settings').click();
  await page.getByRole('dialog', { name: 'System settings' }).getByRole('button', { name: 'Close' }).click();

  await pickClip(page, getReferenceClipPath('jab'));
  await expect(getButton(page, 'Submit')).toBeVisible();
});

test('acceptance 3: a 20 s gallery video is rejected with the 15 s limit', async ({ page }) => {
  const account = await openCapture(page);

  await pickClip(page, await createJabClip(20));

  await expect(page.getByRole('heading', { name: 'That clip is too long' })).toBeVisible();
  await expect(page.getByText('Clips must be 2–15 seconds')).toBeVisible();
  expect(await listStatuses(account)).toEqual([]);
});

test('acceptance 4: an 8 s clip moves through uploading, analysing and done to its result', async ({
  page,
}) => {
  const { api } = await openCapture(page);
  await pickClip(page, await createJabClip(8));
  // A stage can be over before an assertion would poll for it, so the page records each one.
  const shownStages = await page.evaluateHandle(() => {
    const stages = new Set<string | null>();
    new MutationObserver(() => {
      const row = document.querySelector('[aria-label$=": in progress"], [aria-label="Done: finished"]');
      if (row) stages.add(row.ariaLabel);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return stages;
  });

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: /^(Pass|Fail)$/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Score \d+ of 100$/ })).toBeVisible();
  await expectRowPerCriterion(page, (await api.get<LessonDetail>('/lessons/jab')).data);
  expect(await shownStages.evaluate((stages) => [...stages])).toEqual([
    'Uploading: in progress',
    'Analysing: in progress',
    'Done: finished',
  ]);
});

test('acceptance 7: a clip without a person shows the no_pose message and changes no progress', async ({
  page,
}) => {
  const { api } = await openCapture(page);

  await uploadClip(page, await createClipWithoutPerson());

  await expect(page.getByRole('heading', { name: 'Keep your whole body in frame, side-on' })).toBeVisible();
  expect((await api.get<UserProfile>('/profile')).data.totalXp).toBe(0);
  expect((await api.get<LessonDetail>('/lessons/jab')).data.progress.attempts).toBe(0);
});

test('Cancel during the upload leaves a cancelled submission', async ({ page }) => {
  await stallUploadAt(page, 1);
  const account = await openCapture(page);
  await uploadClip(page, await createJabClip(8));
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toHaveText(/^[1-9]\d%$/);

  await getButton(page, 'Cancel').click();

  await expect.poll(() => listStatuses(account)).toEqual(['cancelled']);
});
