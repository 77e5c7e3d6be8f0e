import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Facing } from '@/infrastructure/http/api.gen';
import { buildPoseTrack } from '@test/factories/poseTrack';
import { buildSubmission } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { getVideoPlayer } from '@test/fakeVideo';
import { renderScreen } from '@test/renderScreen';

import { ComparePlayer } from './ComparePlayer';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };
const repetition = { startMs: 720, peakMs: 1000, endMs: 1300, score: 80, passed: true };

async function renderPlayer(baselineFacing: Facing = 'right') {
  fakeApi.onGet(/pose-track$/).reply(200, buildPoseTrack());
  fakeApi.onGet(/^\/submissions\//).reply(200, buildSubmission());
  renderScreen(() => (
    <ComparePlayer
      current={{ label: 'This rep', clip: buildSubmission({ id: 'current' }), facing: 'right', repetition }}
      baseline={{
        label: 'Earlier',
        clip: buildSubmission({ id: 'earlier' }),
        facing: baselineFacing,
        peakMs: 2000,
      }}
    />
  ));
  return waitFor(() => ({ current: getVideoPlayer('current.mp4'), baseline: getVideoPlayer('earlier.mp4') }));
}

function waitForLoopStart() {
  act(() => jest.advanceTimersByTime(1000));
}

async function startPlayer() {
  const players = await renderPlayer();
  players.current.finishLoading();
  players.baseline.finishLoading();
  waitForLoopStart();
  return players;
}

test('starts both clips at their peaks', async () => {
  expect(await startPlayer()).toMatchObject({
    current: { playing: true, currentTime: expect.closeTo(1) },
    baseline: { playing: true, currentTime: expect.closeTo(2) },
  });
});

test('waits for the slower clip to load', async () => {
  const { current } = await renderPlayer();
  current.finishLoading();
  waitForLoopStart();
  expect(current.playing).toBe(false);
});

test('removes the drift between the clips on pause', async () => {
  const { current, baseline } = await startPlayer();
  current.advanceTo(1200);
  baseline.advanceTo(2120);
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(baseline.currentTime).toBeCloseTo(2.2);
});

test('steps the baseline with the current clip', async () => {
  const { baseline } = await startPlayer();
  fireEvent.press(screen.getByRole('button', { name: 'Next frame' }));
  expect(baseline.currentTime).toBeCloseTo(2.04);
});

test('restarts both clips before the rep after it ends', async () => {
  const players = await startPlayer();
  players.current.advanceTo(1810);
  waitForLoopStart();
  expect(players).toMatchObject({
    current: { playing: true, currentTime: expect.closeTo(0.2) },
    baseline: { playing: true, currentTime: expect.closeTo(1.2) },
  });
});

test('mirrors a baseline that faces the other way', async () => {
  await renderPlayer('left');
  expect(screen.getAllByTestId('cropped-video')[0]).toHaveStyle(MIRRORED_STYLE);
});

test('does not mirror a baseline that faces the same way', async () => {
  await renderPlayer('right');
  expect(screen.getAllByTestId('cropped-video')[0]).not.toHaveStyle(MIRRORED_STYLE);
});
