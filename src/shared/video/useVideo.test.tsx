import { act, renderHook } from '@testing-library/react-native';

import { getVideoPlayer } from '@test/fakeVideo';

import { useVideo } from './useVideo';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function renderPlayingVideo() {
  const { result } = renderHook(() => useVideo('clip.mp4', { mode: 'playing' }));
  const player = getVideoPlayer();
  player.finishLoading();
  return { video: result.current, player };
}

test('holds a playing video at a seek position until the next render', () => {
  const { video, player } = renderPlayingVideo();

  act(() => {
    video.seekTo(500);
    expect(player.playing).toBe(false);
  });
});

test('resumes a playing video after a seek', () => {
  const { video, player } = renderPlayingVideo();

  act(() => video.seekTo(500));

  expect(player.playing).toBe(true);
});
