import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export type PlaybackMode = 'playing' | 'paused' | 'scrubbing';

/** The state of a set of player controls. One Playback can drive several players. */
export interface Playback {
  mode: PlaybackMode;
  rate: number;
  /** Stays true during a scrub that interrupts playback. */
  isPlaying: boolean;
  setIsPlaying: (isPlaying: boolean) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
  setRate: (rate: number) => void;
}

/** Reduce Motion overrides `shouldAutoplay`. */
export function usePlayback({ shouldAutoplay = false, initialRate = 1 }): Playback {
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(shouldAutoplay && !isMotionReduced);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [rate, setRate] = useState(initialRate);

  useEffect(() => {
    // The system pauses a player in the background and does not resume it.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setIsPlaying(false);
    });
    return () => subscription.remove();
  }, []);

  const modeWithoutScrub = isPlaying ? 'playing' : 'paused';
  const mode = isScrubbing ? 'scrubbing' : modeWithoutScrub;
  return { mode, rate, isPlaying, setIsPlaying, setIsScrubbing, setRate };
}
