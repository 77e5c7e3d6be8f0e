import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

const TIME_UPDATE_INTERVAL_SEC = 1 / 60;

/**
 * Frame times are rounded to milliseconds. For a position between two frames, ExoPlayer shows the later one
 * and AVPlayer the earlier one, so a seek aims at the side that resolves to the requested frame.
 */
const SEEK_OFFSET_MS = Platform.OS === 'android' ? -1 : 1;

export function configurePlayer(player: VideoPlayer, isLooping: boolean): void {
  player.loop = isLooping;
  player.muted = true;
  // The default mode on iOS would stop the user's music.
  player.audioMixingMode = 'mixWithOthers';
}

export function startPlayer(player: VideoPlayer, rate: number): void {
  // On iOS, assigning `playbackRate` starts playback, so it is assigned only here.
  player.playbackRate = rate;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  player.play();
}

export function stopPlayer(player: VideoPlayer): void {
  player.pause();
  // Android would keep emitting `timeUpdate` while paused.
  player.timeUpdateEventInterval = 0;
}

export function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = Math.max(0, timeMs + SEEK_OFFSET_MS) / 1000;
}

/** In scrubbing mode a seek waits for the previous one instead of cancelling it, so frames keep appearing. */
export function setScrubbingMode(player: VideoPlayer, scrubbingModeEnabled: boolean): void {
  player.scrubbingModeOptions = { scrubbingModeEnabled };
}
