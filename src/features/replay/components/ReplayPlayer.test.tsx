import { dehydrate, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Path } from 'react-native-svg';

import { persistOptions } from '@/infrastructure/query/queryClient';
import { buildPoseTrack } from '@test/factories/poseTrack';
import { buildAnalysisResult, buildSubmission } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { createFakeDevice } from '@test/fakeDevice';
import { getVideoPlayer } from '@test/fakeVideo';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { ReplayPlayer } from './ReplayPlayer';

const SUBMISSION_PATH = '/submissions/submission-1';
const TRACK_PATH = `${SUBMISSION_PATH}/pose-track`;
const defaultSubmission = { ...buildSubmission(), result: buildAnalysisResult() };

beforeEach(() => {
  fakeApi.onGet(SUBMISSION_PATH).reply(200, defaultSubmission);
  fakeApi.onGet(TRACK_PATH).reply(200, buildPoseTrack());
});

function renderPlayer({
  submission = defaultSubmission,
  criterionId = '',
  device = createFakeDevice(),
} = {}) {
  const onRender = jest.fn();
  const view = renderScreen(
    () => (
      <Profiler id="replay" onRender={onRender}>
        <ReplayPlayer submission={submission} initialCriterionId={criterionId} />
      </Profiler>
    ),
    { device },
  );
  fireEvent(screen.getByTestId('cropped-video'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 320 } },
  });
  return { ...view, onRender };
}

async function loadPlayer() {
  const player = await waitFor(() => getVideoPlayer('submission-1.mp4'));
  player.finishLoading(3);
  return player;
}

test('plays from half a second before the first rep', async () => {
  renderPlayer();
  expect(await loadPlayer()).toMatchObject({ playing: true, currentTime: expect.closeTo(0.2) });
});

test('moves the skeleton without rendering any component', async () => {
  const { onRender } = renderPlayer();
  const player = await loadPlayer();
  function playFrame(timeMs: number): string {
    player.advanceTo(timeMs);
    act(() => jest.advanceTimersByTime(40));
    return screen.getByTestId('skeleton').findAllByType(Path).at(-1)?.props.jestAnimatedProps.value.d;
  }
  playFrame(760);
  onRender.mockClear();

  const jointPaths = [800, 840, 880, 920, 960].map(playFrame);

  expect(new Set(jointPaths).size).toBe(5);
  expect(onRender).not.toHaveBeenCalled();
});

test('opens paused on the frame of a criterion', async () => {
  renderPlayer({ criterionId: 'jab.guard' });
  expect(await loadPlayer()).toMatchObject({ playing: false, currentTime: expect.closeTo(1) });
});

test('labels the target on the frame of a criterion', async () => {
  renderPlayer({ criterionId: 'jab.guard' });
  await loadPlayer();
  expect(screen.getByText('Guard height')).toBeOnTheScreen();
});

test('hides the target on any other frame', async () => {
  renderPlayer({ criterionId: 'jab.guard' });
  await loadPlayer();
  await pressButton('Next frame');
  expect(screen.queryByText('Guard height')).toBeNull();
});

test.each([
  ['Next frame', 1.04],
  ['Previous frame', 0.96],
])('"%s" pauses on the adjacent frame of the track', async (name, expectedTimeSec) => {
  renderPlayer();
  const player = await loadPlayer();
  player.advanceTo(1010);
  await pressButton(name);
  expect(player).toMatchObject({ playing: false, currentTime: expect.closeTo(expectedTimeSec) });
});

test('slows to quarter speed', async () => {
  renderPlayer();
  const player = await loadPlayer();
  await pressButton('Speed 1×');
  await pressButton('Speed 0.5×');
  expect(player.playbackRate).toBe(0.25);
});

test('removes the skeleton when tracking is switched off', async () => {
  renderPlayer();
  await loadPlayer();
  const skeleton = screen.getByTestId('skeleton');
  fireEvent.press(screen.getByRole('switch', { name: 'Tracking' }));
  expect(skeleton).not.toBeOnTheScreen();
});

test('says that the clip is being prepared until the playback copy exists', async () => {
  renderPlayer({ submission: { ...defaultSubmission, clipUrl: null } });
  await screen.findByTestId('skeleton');
  expect(screen.getByRole('progressbar', { name: 'Preparing your clip' })).toBeOnTheScreen();
});

test('plays the clip when its pose track fails to load', async () => {
  fakeApi.onGet(TRACK_PATH).reply(500);
  renderPlayer();
  expect((await loadPlayer()).playing).toBe(true);
});

test('plays after a failed download is retried', async () => {
  const device = createFakeDevice();
  jest.mocked(device.fileCache.downloadFile).mockRejectedValueOnce(new Error('connection reset'));
  renderPlayer({ device });
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect((await loadPlayer()).playing).toBe(true);
});

test('plays a cached clip offline', async () => {
  const device = createFakeDevice();
  await device.fileCache.downloadFile('submission-1.mp4', 'https://api.example.com/earlier-url');
  onlineManager.setOnline(false);
  fakeApi.reset();
  renderPlayer({ device });
  expect((await loadPlayer()).playing).toBe(true);
});

test('keeps the pose track out of the persisted query cache', async () => {
  const { queryClient } = renderPlayer();
  await loadPlayer();
  expect(JSON.stringify(dehydrate(queryClient, persistOptions.dehydrateOptions))).not.toContain('landmarks');
});
