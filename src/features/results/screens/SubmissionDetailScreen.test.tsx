import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigateBack } from '@/navigation/navigateBack';
import { buildPoseTrack } from '@test/factories/poseTrack';
import { buildSubmission } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { getVideoPlayer } from '@test/fakeVideo';
import { renderScreen } from '@test/renderScreen';

import { SubmissionDetailScreen } from './SubmissionDetailScreen';

jest.mock('@/navigation/navigateBack');

const SUBMISSION_PATH = '/submissions/submission-1';

async function renderDetail(params: Record<string, string> = {}) {
  fakeApi.onGet(SUBMISSION_PATH).reply(200, buildSubmission());
  fakeApi.onGet(`${SUBMISSION_PATH}/pose-track`).reply(200, buildPoseTrack());
  const view = renderScreen(SubmissionDetailScreen, { params: { submissionId: 'submission-1', ...params } });
  const player = await waitFor(() => getVideoPlayer());
  player.finishLoading();
  return { ...view, player };
}

function answerDeletion(buttonName: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('pauses on the moment of a criterion when its row is pressed', async () => {
  const { player } = await renderDetail();
  fireEvent.press(screen.getByRole('button', { name: /^Rear hand stays home/ }));
  expect(player).toMatchObject({ playing: false, currentTime: expect.closeTo(1) });
});

test('opens on the moment of the criterionId parameter', async () => {
  await renderDetail({ criterionId: 'jab.guard' });
  expect(screen.getByText('Rep 1 · Rear hand stays home')).toBeOnTheScreen();
});

test('shows the XP that the verdict earned', async () => {
  await renderDetail();
  expect(screen.getByText('100 base × 80% score = 80 XP')).toBeOnTheScreen();
});

test('deletes nothing without confirmation', async () => {
  await renderDetail();
  answerDeletion('Keep it');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(fakeApi.history.delete).toHaveLength(0);
});

test('goes back after a deletion', async () => {
  fakeApi.onDelete(SUBMISSION_PATH).reply(204);
  await renderDetail();
  answerDeletion('Delete submission');
  await waitFor(() => expect(navigateBack).toHaveBeenCalled());
});

test.each(['submission-1.mp4', 'submission-1.json'])(
  'removes the cached %s after a deletion',
  async (fileName) => {
    fakeApi.onDelete(SUBMISSION_PATH).reply(204);
    const { fileCache } = (await renderDetail()).device;
    expect(fileCache.getUri(fileName)).not.toBeNull();
    answerDeletion('Delete submission');
    await waitFor(() => expect(fileCache.getUri(fileName)).toBeNull());
  },
);

test('shows the error of a failed deletion', async () => {
  fakeApi.onDelete(SUBMISSION_PATH).networkError();
  await renderDetail();
  answerDeletion('Delete submission');
  expect(await screen.findByRole('alert')).toHaveTextContent('No connection, try again');
});

test('explains that the submission was deleted on another phone', async () => {
  const { queryClient } = await renderDetail();
  fakeApi.onGet(SUBMISSION_PATH).reply(404, { code: 'not_found' });
  await act(() => queryClient.invalidateQueries({ queryKey: ['submissions'] }));
  expect(await screen.findByRole('heading', { name: 'This isn’t here any more' })).toBeOnTheScreen();
});
