import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Submission } from '@/infrastructure/http/api.gen';
import { buildLessonDetail } from '@test/factories/lesson';
import { buildPoseTrack } from '@test/factories/poseTrack';
import {
  buildAnalysisResult,
  buildCriterionResult,
  buildSubmission,
  buildSubmissionList,
} from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { getVideoPlayer } from '@test/fakeVideo';
import { renderScreen } from '@test/renderScreen';

import { CompareScreen } from './CompareScreen';

function buildAttempt(day: number, score: number, isEstimated = false) {
  const criterionResults = [buildCriterionResult({ title: 'Guard', score, isEstimated })];
  const result = buildAnalysisResult({ overallScore: 70 + day, criterionResults });
  return buildSubmission({ id: `day-${day}`, createdAt: `2027-01-0${day}T12:00:00Z`, result });
}

const current = buildAttempt(5, 80);

/** Each of `pages` is one page of the lesson's history. */
async function renderCompare(...pages: Submission[][]) {
  fakeApi.onGet('/lessons/jab').reply(200, buildLessonDetail());
  fakeApi.onGet(/pose-track$/).reply(200, buildPoseTrack());
  fakeApi.onGet(/^\/submissions\/day/).reply(200, current);
  fakeApi.onGet('/submissions').reply(({ params }) => {
    const pageIndex = Number(params.cursor);
    return [200, buildSubmissionList(pages[pageIndex]!, pages[pageIndex + 1] ? String(pageIndex + 1) : null)];
  });
  const { device } = renderScreen(CompareScreen, { params: { submissionId: current.id } });
  await device.fileCache.writeText('reference-track.json', JSON.stringify(buildPoseTrack()));
  await waitFor(() => getVideoPlayer(current.id));
}

test('compares with the attempt just before this one', async () => {
  await renderCompare([buildAttempt(6, 90), current, buildAttempt(4, 48), buildAttempt(3, 30)]);
  expect(screen.getByLabelText('Guard: Then 48, Now 80')).toHaveTextContent(/\+32$/);
});

test('finds the earlier attempt on a later page', async () => {
  await renderCompare([buildAttempt(6, 90)], [current], [buildAttempt(4, 48)]);
  expect(screen.getByLabelText('Guard: Then 48, Now 80')).toBeOnTheScreen();
});

test('compares a first attempt with the coach', async () => {
  await renderCompare([current]);
  expect(screen.getByLabelText('Guard: Coach 95, You 80')).toBeOnTheScreen();
});

test('opens the reference clip at its peak when the coach is selected', async () => {
  await renderCompare([current, buildAttempt(4, 48)]);
  fireEvent.press(screen.getByRole('radio', { name: 'Coach' }));
  const player = await waitFor(() => getVideoPlayer('reference.mp4'));
  player.finishLoading();
  expect(player.currentTime).toBeCloseTo(1);
});

test('compares with the attempt chosen in the sheet', async () => {
  await renderCompare([current, buildAttempt(4, 48), buildAttempt(3, 30)]);
  fireEvent.press(screen.getByRole('button', { name: 'Choose an earlier rep' }));
  fireEvent.press(screen.getByRole('radio', { name: /Pass · 73/ }));
  expect(await screen.findByLabelText('Guard: Then 30, Now 80')).toBeOnTheScreen();
});

test('shows no change for a criterion that the earlier clip did not show', async () => {
  await renderCompare([current, buildAttempt(4, 60, true)]);
  expect(screen.getByLabelText('Guard: Then not visible, Now 80')).not.toHaveTextContent(/\+20/);
});
