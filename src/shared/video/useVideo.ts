import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, type VideoSource } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { Clock } from './clock';
import { snapToFrame, type TimedFrame } from './frames';
import { configurePlayer, seekPlayer, setScrubbingMode, startPlayer, stopPlayer } from './playerCommands';
import type { PlaybackMode } from './usePlayback';

interface VideoOptions {
  mode?: PlaybackMode;
  rate?: number;
  isLooping?: boolean;
  initialTimeMs?: number;
  /** The video's frames, read once it has loaded. Every seek and pause then lands on the start of one. */
  frames?: readonly TimedFrame[];
}

export interface Video {
  /** Null without a source, after a failure and while another screen covers this one. */
  player: VideoPlayer | null;
  status: 'loading' | 'ready' | 'failed';
  clock: Clock;
  /** 0 until the video has loaded. */
  durationMs: number;
  /** Also valid while loading: the player starts at the last requested position. */
  seekTo: (timeMs: number) => void;
  retryLoad: () => void;
}

/** A silent player that follows `mode` and `rate`. It is released on blur and resumes its position on focus. */
export function useVideo(source: VideoSource, options: VideoOptions): Video {
  const { mode = 'paused', rate = 1, isLooping = true, initialTimeMs = 0, frames = [] } = options;
  const [clock] = useState(() => createStore(() => initialTimeMs));
  const [loadedPlayer, setLoadedPlayer] = useState<VideoPlayer | null>(null);
  const [durationMs, setDurationMs] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const isActive = useIsFocused() && source !== null && !hasFailed;
  const player = useVideoPlayer(isActive ? source : null, (newPlayer) =>
    configurePlayer(newPlayer, isLooping),
  );
  const isLoaded = loadedPlayer === player;

  function setPosition(timeMs: number) {
    clock.setState(isLoaded ? snapToFrame(frames, timeMs) : timeMs);
    if (isLoaded) seekPlayer(player, clock.getState());
  }
  const seekToClock = useEffectEvent(() => setPosition(clock.getState()));

  function seekTo(timeMs: number) {
    // The caller may be pausing too. Until the next render says so, the player must not run past `timeMs`.
    if (isLoaded && mode === 'playing') {
      stopPlayer(player);
      setRestartCount((count) => count + 1);
    }
    setPosition(timeMs);
  }

  useEffect(() => {
    function recordStatus({ status }: { status: VideoPlayerStatus }) {
      if (status === 'error') setHasFailed(true);
      if (status !== 'readyToPlay') return;
      setLoadedPlayer(player);
      setDurationMs(player.duration * 1000);
    }
    recordStatus(player);
    const subscription = player.addListener('statusChange', recordStatus);
    return () => subscription.remove();
  }, [player]);

  // A new player starts at 0, and a paused one has run past its last `timeUpdate`.
  useLayoutEffect(() => seekToClock(), [isLoaded]);
  useLayoutEffect(() => {
    if (mode === 'paused') seekToClock();
  }, [mode]);

  // The cleanup of a layout effect runs before useVideoPlayer releases the player, after which any call throws.
  useLayoutEffect(() => {
    if (!isLoaded || mode === 'paused') return;
    if (mode === 'scrubbing') {
      setScrubbingMode(player, true);
      return () => setScrubbingMode(player, false);
    }
    startPlayer(player, rate);
    const subscription = player.addListener('timeUpdate', ({ currentTime }) =>
      clock.setState(currentTime * 1000),
    );
    return () => {
      subscription.remove();
      stopPlayer(player);
    };
  }, [player, clock, isLoaded, mode, rate, restartCount]);

  const loadStatus = isLoaded ? 'ready' : 'loading';
  return {
    player: isActive ? player : null,
    status: hasFailed ? 'failed' : loadStatus,
    clock,
    durationMs,
    seekTo,
    retryLoad: () => setHasFailed(false),
  };
}
