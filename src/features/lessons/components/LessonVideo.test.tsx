import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createRef } from 'react';

import { buildLessonDetail } from '@test/factories/lesson';
import { getVideoPlayer, listVideoPlayers } from '@test/fakeVideo';
import { renderScreen } from '@test/renderScreen';

import { LessonVideo, type LessonVideoHandle } from './LessonVideo';

const lesson = buildLessonDetail();
const CRITERION_CAPTION = '1 · Rear hand stays home';

function renderVideo({ isMirrored = false } = {}) {
  const ref = createRef<LessonVideoHandle>();
  renderScreen(() => <LessonVideo ref={ref} lesson={lesson} isMirrored={isMirrored} />);
  return { ref, player: getVideoPlayer() };
}

function renderLoadedVideo() {
  const view = renderVideo();
  view.player.finishLoading();
  return view;
}

function openFullScreen() {
  fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));
  const fullScreenPlayer = listVideoPlayers()[1]!;
  fullScreenPlayer.finishLoading();
  return fullScreenPlayer;
}

test('plays in a loop once loaded', () => {
  expect(renderLoadedVideo().player).toMatchObject({ playing: true, loop: true });
});

test('caches the video for offline playback', () => {
  expect(renderVideo().player.source).toEqual({ uri: lesson.videoUrl, useCaching: true });
});

test('switches to half speed', () => {
  const { player } = renderLoadedVideo();
  fireEvent.press(screen.getByRole('button', { name: 'Speed 1×' }));
  expect(player.playbackRate).toBe(0.5);
});

test('shows the caption of the current position', () => {
  renderLoadedVideo().player.advanceTo(7000);
  expect(screen.getByText(CRITERION_CAPTION)).toBeOnTheScreen();
});

test('pauses inside the caption of a criterion', () => {
  const { ref, player } = renderLoadedVideo();
  act(() => ref.current?.seekToCriterion('jab.guard'));
  expect(player).toMatchObject({ playing: false, currentTime: expect.closeTo(6.4) });
});

test('mirrors the picture for a southpaw', () => {
  renderVideo({ isMirrored: true });
  expect(screen.getByRole('img')).toHaveStyle({ transform: [{ scaleX: -1 }] });
});

test('continues from the same position in full screen', () => {
  renderLoadedVideo().player.advanceTo(2000);
  expect(openFullScreen()).toMatchObject({ playing: true, currentTime: expect.closeTo(2) });
});

test('shows the description of a criterion in full screen', () => {
  renderLoadedVideo();
  openFullScreen().advanceTo(7000);
  expect(screen.getByText('The rear glove stays on your cheek.')).toBeOnTheScreen();
});

test('continues from the same position after full screen', () => {
  const { player } = renderLoadedVideo();
  openFullScreen().advanceTo(7000);
  fireEvent.press(screen.getByRole('button', { name: 'Exit full screen' }));
  expect(player).toMatchObject({ playing: true, currentTime: expect.closeTo(7) });
});

test('releases the player when another screen opens', () => {
  renderLoadedVideo();
  act(() => router.push('/elsewhere'));
  expect(listVideoPlayers()).toEqual([]);
});

test('resumes its position when the screen returns', () => {
  renderLoadedVideo().player.advanceTo(5000);
  act(() => router.push('/elsewhere'));
  act(() => router.back());
  getVideoPlayer().finishLoading();
  expect(getVideoPlayer().currentTime).toBeCloseTo(5);
});

test('plays after a failed load is retried', () => {
  renderVideo().player.failLoading();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  getVideoPlayer().finishLoading();
  expect(getVideoPlayer().playing).toBe(true);
});

test('explains that an unwatched video needs a connection', () => {
  onlineManager.setOnline(false);
  renderVideo().player.failLoading();
  expect(screen.getByRole('alert')).toHaveTextContent('Not saved on your phone yet');
});
