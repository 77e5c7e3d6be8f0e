export interface TimedFrame {
  timeMs: number;
}

/** The index of the frame on screen at `timeMs`, or -1 before the first one. `frames` ascend in time. */
export function findFrameIndex(frames: readonly TimedFrame[], timeMs: number): number {
  return frames.findLastIndex((frame) => frame.timeMs <= timeMs);
}

/** The start time of the frame on screen at `timeMs`, or `timeMs` itself when there is none. */
export function snapToFrame(frames: readonly TimedFrame[], timeMs: number): number {
  return frames[findFrameIndex(frames, timeMs)]?.timeMs ?? timeMs;
}
