import { useEffect, useEffectEvent, useState } from 'react';

import type { Repetition } from '@/infrastructure/http/api.gen';
import type { Playback } from '@/shared/video/usePlayback';
import { useVideo } from '@/shared/video/useVideo';

import { calculatePeakWindow } from '../domain/alignment';
import type { ReplayMedia } from '../queries/useReplayMedia';

/** Both players finish their seeks within this pause, so that they start each loop together. */
const LOOP_PAUSE_MS = 400;

/** Loops two videos around `repetition` of the first, with the second at `baselinePeakMs` at its peak. */
export function useAlignedVideos(
  playback: Playback,
  current: { media: ReplayMedia; repetition: Repetition },
  baseline: { media: ReplayMedia; peakMs: number },
) {
  const { peakMs } = current.repetition;
  const baselineOffsetMs = baseline.peakMs - peakMs;
  const peakWindow = calculatePeakWindow(current.repetition, [
    { peakMs, frames: current.media.frames },
    { peakMs: baseline.peakMs, frames: baseline.media.frames },
  ]);
  const startMs = peakMs - peakWindow.beforeMs;
  const endMs = peakMs + peakWindow.afterMs;

  const [isLoopRunning, setIsLoopRunning] = useState(false);
  const mode = playback.mode === 'playing' && !isLoopRunning ? 'paused' : playback.mode;
  const options = { mode, rate: playback.rate, isLooping: false } as const;
  const currentVideo = useVideo(current.media.videoUri, {
    ...options,
    frames: current.media.frames,
    initialTimeMs: peakMs,
  });
  const baselineVideo = useVideo(baseline.media.videoUri, {
    ...options,
    frames: baseline.media.frames,
    initialTimeMs: baseline.peakMs,
  });

  function seekTo(timeMs: number) {
    currentVideo.seekTo(timeMs);
    baselineVideo.seekTo(currentVideo.clock.getState() + baselineOffsetMs);
  }

  const areVideosReady = currentVideo.status === 'ready' && baselineVideo.status === 'ready';
  useEffect(() => {
    if (isLoopRunning || !areVideosReady) return;
    const timer = setTimeout(() => setIsLoopRunning(true), LOOP_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isLoopRunning, areVideosReady]);

  const rewindAtEnd = useEffectEvent((timeMs: number) => {
    if (timeMs < endMs) return;
    setIsLoopRunning(false);
    seekTo(startMs);
  });
  const removeDrift = useEffectEvent(() => seekTo(currentVideo.clock.getState()));
  useEffect(() => {
    if (mode === 'playing') return currentVideo.clock.subscribe((timeMs) => rewindAtEnd(timeMs));
    removeDrift();
  }, [mode, currentVideo.clock]);

  return { currentVideo, baselineVideo, peakWindow, startMs, endMs, seekTo };
}
