import type { PoseFrame, Repetition } from '@/infrastructure/http/api.gen';

import { STANCE_MARGIN_MS } from './repetitions';

/** A span of time around the peak of a strike. */
export interface PeakWindow {
  beforeMs: number;
  afterMs: number;
}

interface AlignedClip {
  peakMs: number;
  frames: PoseFrame[];
}

function measureTrackedTimeAfterPeak({ peakMs, frames }: AlignedClip): number {
  const lastTrackedFrame = frames.findLast(({ landmarks }) => landmarks.length > 0);
  return lastTrackedFrame ? lastTrackedFrame.timeMs - peakMs : 0;
}

/** The span that shows `repetition` from stance to stance, shortened to what every one of `clips` contains. */
export function calculatePeakWindow(
  { startMs, peakMs, endMs }: Repetition,
  clips: AlignedClip[],
): PeakWindow {
  return {
    beforeMs: Math.min(peakMs - startMs + STANCE_MARGIN_MS, ...clips.map((clip) => clip.peakMs)),
    afterMs: Math.min(endMs - peakMs + STANCE_MARGIN_MS, ...clips.map(measureTrackedTimeAfterPeak)),
  };
}
