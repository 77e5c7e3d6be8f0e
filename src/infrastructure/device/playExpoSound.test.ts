import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { playExpoSound } from './playExpoSound';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));

test('plays in silent mode and over other audio', async () => {
  await playExpoSound('start');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('rewinds and reuses the player of a repeated sound', async () => {
  await playExpoSound('countdown');
  await playExpoSound('countdown');

  const player = jest.mocked(createAudioPlayer).mock.results[0]?.value;
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});
