import type { PoseFrame, PoseTrack } from '@/infrastructure/http/api.gen';

const LANDMARK_COUNT = 33;

/** A body whose landmarks form a vertical line at `x`. */
export function buildPoseFrame(timeMs: number, x = 0.5): PoseFrame {
  return {
    timeMs,
    landmarks: Array.from({ length: LANDMARK_COUNT }, (_, index) => [x, 0.1 + index / 40, 1]),
  };
}

/** Three seconds at 25 frames per second of a body that moves from left to right. */
export function buildPoseTrack(): PoseTrack {
  const frames = Array.from({ length: 75 }, (_, index) => buildPoseFrame(index * 40, 0.1 + index / 100));
  return { width: 720, height: 1280, frames };
}
