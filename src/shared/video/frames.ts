export interface TimedFrame {
  timeMs: number;
}

/** The index of the frame on screen at `timeMs`, or -1 before the first one. `frames` ascend in time. */
export function findFrameIndex(frames: readonly TimedFrame[], timeMs: number): number {
  return frames.findLastIndex((frame) => frame.timeMs <= timeMs);
}

/** The frame time nearest to `timeMs`, or `timeMs` itself when `frames` is empty. */
export function snapToFrame(frames: readonly TimedFrame[], timeMs: number): number {
  const index = findFrameIndex(frames, timeMs);
  const earlierMs = frames[index]?.timeMs;
  const laterMs = frames[index + 1]?.timeMs;
  if (earlierMs === undefined || laterMs === undefined) return earlierMs ?? laterMs ?? timeMs;
  return timeMs - earlierMs <= laterMs - timeMs ? earlierMs : laterMs;
}
