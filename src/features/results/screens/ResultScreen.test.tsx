import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { AnalysisResult, Growth, Submission } from '@/infrastructure/http/api.gen';
import { buildPoseTrack } from '@test/factories/poseTrack';
import { buildMilestone } from '@test/factories/stats';
import {
  buildAnalysisResult,
  buildCriterionResult,
  buildGrowth,
  buildSubmission,
  buildSubmissionWithStatus,
} from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { getVideoPlayer } from '@test/fakeVideo';
import { renderScreen } from '@test/renderScreen';

import { ResultScreen } from './ResultScreen';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

async function renderSubmission(submission: Submission) {
  fakeApi.onGet('/submissions/submission-1').reply(200, submission);
  fakeApi.onGet('/submissions/submission-1/pose-track').reply(200, buildPoseTrack());
  fakeApi.onGet('/lessons').reply(200, { items: [] });
  const view = renderScreen(ResultScreen, { params: { submissionId: submission.id } });
  await act(() => jest.advanceTimersByTimeAsync(50));
  await act(() => jest.advanceTimersByTimeAsync(50));
  return view;
}

function renderResult(overrides: Partial<AnalysisResult> = {}) {
  return renderSubmission(buildSubmission({ result: buildAnalysisResult(overrides) }));
}

function renderGrowth(overrides: Partial<Growth>) {
  return renderResult({ growth: buildGrowth(overrides) });
}

test('shows Fail for a failed verdict with a high score', async () => {
  await renderResult({ verdict: 'fail', overallScore: 85 });
  expect(screen.getByRole('heading', { name: 'Fail' })).toBeOnTheScreen();
});

test('counts up to the overall score', async () => {
  await renderResult({ overallScore: 86 });
  const ring = screen.getByRole('img', { name: 'Score 86 of 100' });
  expect(within(ring).queryByText('86')).toBeNull();
  expect(await within(ring).findByText('86')).toBeOnTheScreen();
});

test('announces the verdict to screen readers', async () => {
  await renderResult();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Pass. Score 80 of 100. Every criterion passed',
  );
});

test('marks a pass with a haptic', async () => {
  await renderResult();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('lists a failed criterion first', async () => {
  const failedCriterion = buildCriterionResult({
    criterionId: 'jab.posture',
    title: 'Upright',
    passed: false,
  });
  await renderResult({ criterionResults: [buildCriterionResult(), failedCriterion] });
  expect(screen.getAllByRole('button', { name: /pass mark/ })[0]).toHaveAccessibleName(/^Upright: failed/);
});

test('shows "Not visible" in place of the score of an estimated criterion', async () => {
  await renderResult({ criterionResults: [buildCriterionResult({ isEstimated: true, score: 99 })] });
  expect(screen.getByText('Not visible')).toBeOnTheScreen();
  expect(screen.queryByText('99')).toBeNull();
});

test('opens the moment of a criterion from its row', async () => {
  const view = await renderResult();
  fireEvent.press(screen.getByRole('button', { name: /^Rear hand stays home/ }));
  expect([view.getPathname(), view.getSearchParams().criterionId]).toEqual([
    '/submission/submission-1',
    'jab.guard',
  ]);
});

test('shows the measured frame of the tip as a still', async () => {
  await renderResult();
  getVideoPlayer().finishLoading();
  expect(getVideoPlayer()).toMatchObject({ playing: false, currentTime: expect.closeTo(1) });
});

test('shows a personal best', async () => {
  await renderGrowth({ isPersonalBest: true, previousScore: 70 });
  expect(screen.getByText('Personal best')).toBeOnTheScreen();
});

test('shows the change of a category', async () => {
  await renderGrowth({ categoryChanges: [{ category: 'guard', before: 70, after: 74 }] });
  expect(screen.getByText('Guard +4')).toBeOnTheScreen();
});

test('shows an earned milestone', async () => {
  await renderGrowth({ milestones: [buildMilestone({ title: 'First pass' })] });
  expect(screen.getByRole('button', { name: 'Milestone: First pass' })).toBeOnTheScreen();
});

test('opens an unlocked lesson', async () => {
  const view = await renderGrowth({ unlockedLessons: [{ id: 'low_kick', title: 'Low kick' }] });
  fireEvent.press(screen.getByRole('button', { name: 'Unlocked: Low kick' }));
  expect(view.getPathname()).toBe('/lesson/low_kick');
});

test('opens Capture for the same lesson on Retry', async () => {
  const view = await renderResult();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(view.getPathname()).toBe('/lesson/jab/capture');
});

test('redirects to Analysis Progress for a submission without a verdict', async () => {
  const view = await renderSubmission(buildSubmissionWithStatus('analysing'));
  expect(view.getPathname()).toBe('/submission/submission-1/progress');
});
