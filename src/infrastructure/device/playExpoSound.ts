import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundName } from './device';
import { SOUND_ASSETS } from './soundAssets';

const players: Partial<Record<SoundName, AudioPlayer>> = {};

export async function playExpoSound(name: SoundName): Promise<void> {
  // Deactivating the audio session after a sound would pause the video that follows it.
  const player = (players[name] ??= createAudioPlayer(SOUND_ASSETS[name], { keepAudioSessionActive: true }));
  // expo-video reconfigures the same iOS audio session, so the mode is set for each sound.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await player.seekTo(0);
  player.play();
}
