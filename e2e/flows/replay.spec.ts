import { expect, test } from '@playwright/test';

import type { LessonDetail } from '@/infrastructure/http/api.gen';

import { createAccount, openSignedIn, submitClip } from '../support/accounts';
import { getFaultyClipPath } from '../support/clips';
import { getVideoTimesMs, waitForVideos } from '../support/video';

/** Makes `toBeCloseTo` accept 5 ms either way, which is within one frame. */
const TIME_PRECISION = -1;

test('a criterion on Result opens the replay on its measured frame, with the target', async ({ page }) => {
  const account = await createAccount();
  const { id, result } = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  const guard = result!.criterionResults.find(({ criterionId }) => criterionId === 'jab.guard')!;
  await openSignedIn(page, account, `/submission/${id}/result`);

  await page.getByText('See the moment').click();

  await expect(page.getByText(guard.evidence!.targetLabel, { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await getVideoTimesMs(page))[0])
    .toBeCloseTo(guard.evidenceTimeMs!, TIME_PRECISION);
});

test('the skeleton moves while the clip plays', async ({ page }) => {
  const account = await createAccount();
  const { id } = await submitClip(account, 'jab');
  await openSignedIn(page, account, `/submission/${id}`);
  const joints = page.getByTestId('skeleton').first().locator('path').last();
  await expect(joints).toHaveAttribute('d', /^M/);

  await expect(joints).not.toHaveAttribute('d', (await joints.getAttribute('d'))!);
});

test('Compare keeps a rep aligned with the coach at the peak', async ({ page }) => {
  const account = await createAccount();
  const { id, result } = await submitClip(account, 'jab', getFaultyClipPath('jab.guard'));
  const { reference } = (await account.api.get<LessonDetail>('/lessons/jab')).data;
  const peakOffsetsMs = result!.repetitions.map(({ peakMs }) => peakMs - reference.peakMs);
  await openSignedIn(page, account, `/submission/${id}`);

  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByLabel(/^Rear hand covers: Coach/)).toContainText('−');
  await waitForVideos(page, 2);
  await page.getByRole('button', { name: 'Next frame' }).click();

  const [coachTimeMs, ownTimeMs] = await getVideoTimesMs(page);
  expect(peakOffsetsMs).toContainEqual(expect.closeTo(ownTimeMs! - coachTimeMs!, TIME_PRECISION));
});

test('a clip that was watched replays offline with its skeleton', async ({ page, context }) => {
  const account = await createAccount();
  await submitClip(account, 'jab');
  await openSignedIn(page, account, '/history');
  await page.getByRole('button', { name: /^Jab/ }).click();
  await waitForVideos(page, 2);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: /^Jab/ }).click();

  await waitForVideos(page, 2);
  await expect(page.getByTestId('skeleton').first()).toBeVisible();
});
