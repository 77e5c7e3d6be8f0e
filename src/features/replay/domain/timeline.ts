import type { PoseFrame } from '@/infrastructure/http/api.gen';
import { findFrameIndex } from '@/shared/video/frames';

import type { FramePoint } from './crop';

/** Across a longer gap the limbs may have gone anywhere, so no skeleton is drawn. */
const MAX_INTERPOLATED_GAP_MS = 250;
const DEFAULT_FRAME_INTERVAL_MS = 1000 / 30;

/** The mean spacing of adjacent frames. A gap of 1.5 median spacings or more has a frame missing. */
function estimateFrameIntervalMs(frames: PoseFrame[]): number {
  const gapsMs = frames.flatMap((frame, index) => {
    const nextFrame = frames[index + 1];
    return nextFrame ? [nextFrame.timeMs - frame.timeMs] : [];
  });
  const medianMs = gapsMs.sort((first, second) => first - second)[Math.floor((gapsMs.length - 1) / 2)];
  if (!medianMs) return DEFAULT_FRAME_INTERVAL_MS;
  const adjacentGapsMs = gapsMs.filter((gapMs) => gapMs < 1.5 * medianMs);
  return adjacentGapsMs.reduce((sum, gapMs) => sum + gapMs) / adjacentGapsMs.length;
}

function interpolateLandmarks(start: PoseFrame, end: PoseFrame, fraction: number): FramePoint[] {
  if (end.timeMs - start.timeMs > MAX_INTERPOLATED_GAP_MS || end.landmarks.length === 0) return [];
  return start.landmarks.map((landmark, landmarkIndex) =>
    landmark.map(
      (value, axis) => value + ((end.landmarks[landmarkIndex]?.[axis] ?? value) - value) * fraction,
    ),
  );
}

function buildMissingFrames(start: PoseFrame, end: PoseFrame, intervalMs: number): PoseFrame[] {
  const gapMs = end.timeMs - start.timeMs;
  const stepCount = Math.round(gapMs / intervalMs);
  return Array.from({ length: stepCount - 1 }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return {
      timeMs: Math.round(start.timeMs + gapMs * fraction),
      landmarks: interpolateLandmarks(start, end, fraction),
    };
  });
}

/**
 * Returns a frame for every step of the video from 0 to `durationMs`. The frames that `trackedFrames` lacks
 * are interpolated within a short gap, and have no landmarks elsewhere.
 */
export function buildTimeline(trackedFrames: PoseFrame[], durationMs: number): PoseFrame[] {
  const intervalMs = estimateFrameIntervalMs(trackedFrames);
  const frames =
    trackedFrames[0]?.timeMs === 0 ? trackedFrames : [{ timeMs: 0, landmarks: [] }, ...trackedFrames];
  return frames.flatMap((frame, index) => [
    frame,
    ...buildMissingFrames(frame, frames[index + 1] ?? { timeMs: durationMs, landmarks: [] }, intervalMs),
  ]);
}

/** The landmarks of the frame on screen at `timeMs`. A video holds each frame, so the skeleton does too. */
export function getLandmarks(frames: PoseFrame[], timeMs: number): FramePoint[] {
  return frames[findFrameIndex(frames, timeMs)]?.landmarks ?? [];
}

export function listLandmarks(frames: PoseFrame[], startMs: number, endMs: number): FramePoint[] {
  return frames
    .filter(({ timeMs }) => startMs <= timeMs && timeMs <= endMs)
    .flatMap((frame) => frame.landmarks);
}
