import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Submission } from '@/infrastructure/http/api.gen';
import { queryKeys } from '@/infrastructure/query/queryKeys';
import { buildSubmission, buildSubmissionList, buildSubmissionWithStatus } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { installFakeWebSocket } from '@test/fakeWebSocket';
import { advanceTime, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { useSubmissionSync } from './useSubmissionSync';
import { PendingSubmissions } from '../components/PendingSubmissions';

function HomeScreen() {
  useSubmissionSync();
  return <PendingSubmissions />;
}

async function renderHome(listedSubmission = buildSubmissionWithStatus('analysing')) {
  const sockets = installFakeWebSocket();
  fakeApi.onGet('/submissions').reply(200, buildSubmissionList([listedSubmission]));
  const view = renderScreen(HomeScreen);
  await advanceTime(10);

  async function pushChange(submission: Submission) {
    fakeApi.onGet('/submissions/submission-1').reply(200, submission);
    sockets[0]?.receiveEvent({ type: 'submission_changed', submissionId: submission.id });
    await advanceTime(10);
  }
  return { ...view, sockets, pushChange };
}

test('offers the result as soon as the server pushes the verdict', async () => {
  const { pushChange, getPathname } = await renderHome();

  await pushChange(buildSubmission());
  expect(screen.getByText('Jab: your verdict is in')).toBeOnTheScreen();

  await pressButton('See result');
  expect(getPathname()).toBe('/submission/submission-1/result');
});

test('finds the verdict by polling when no event arrives', async () => {
  await renderHome();
  fakeApi.onGet('/submissions/submission-1').reply(200, buildSubmission());

  await advanceTime(3100);

  expect(screen.getByText('Jab: your verdict is in')).toBeOnTheScreen();
});

test('offers the reason for an outcome without a verdict', async () => {
  const { pushChange, getPathname } = await renderHome();

  await pushChange(buildSubmissionWithStatus('failed', { errorCode: 'no_pose' }));
  await pressButton('See why');

  expect(getPathname()).toBe('/submission/submission-1/progress');
});

test('shows no toast on the submission’s own screen', async () => {
  const { pushChange } = await renderHome();
  act(() => router.push('/submission/submission-1/progress'));

  await pushChange(buildSubmission());

  expect(screen.queryByText('Jab: your verdict is in')).toBeNull();
});

test('shows no toast when only the playback copy arrives', async () => {
  const { pushChange } = await renderHome(buildSubmission({ clipUrl: null }));

  await pushChange(buildSubmission());

  expect(screen.queryByText('Jab: your verdict is in')).toBeNull();
});

test('invalidates the profile when a verdict arrives', async () => {
  const { pushChange, queryClient } = await renderHome();

  await pushChange(buildSubmission());

  expect(queryClient.getQueryState(queryKeys.profile)?.isInvalidated).toBe(true);
});

test('invalidates the profile for the verdict of a submission that was never seen pending', async () => {
  const { sockets, queryClient } = await renderHome();

  sockets[0]?.receiveEvent({ type: 'submission_changed', submissionId: 'submission-2', status: 'done' });
  await advanceTime(10);

  expect(queryClient.getQueryState(queryKeys.profile)?.isInvalidated).toBe(true);
});

test('lists a submission that was made while the socket was closed', async () => {
  const { sockets } = await renderHome(buildSubmission());
  const missedSubmission = buildSubmissionWithStatus('analysing', { id: 'submission-2' });
  fakeApi.onGet('/submissions').reply(200, buildSubmissionList([missedSubmission]));

  sockets[0]?.receiveEvent({ type: 'ready' });
  await advanceTime(10);

  expect(screen.getByText('Analysing')).toBeOnTheScreen();
});

test('drops a submission that another phone deleted', async () => {
  const { sockets } = await renderHome();
  expect(screen.getByText('Analysing')).toBeOnTheScreen();

  sockets[0]?.receiveEvent({ type: 'submission_deleted', submissionId: 'submission-1' });
  await advanceTime(10);

  expect(screen.queryByText('Analysing')).toBeNull();
});
