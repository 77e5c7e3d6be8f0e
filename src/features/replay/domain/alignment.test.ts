import { buildPoseFrame } from '@test/factories/poseTrack';

import { calculatePeakWindow } from './alignment';

const repetition = { startMs: 4700, peakMs: 5000, endMs: 5400, score: 80, passed: true };
const longClip = { peakMs: 5000, frames: [buildPoseFrame(9000)] };

test('spans the rep and half a second of stance on each side', () => {
  expect(calculatePeakWindow(repetition, [longClip])).toEqual({ beforeMs: 800, afterMs: 900 });
});

test('starts no earlier than the clip with the shortest lead-in', () => {
  expect(calculatePeakWindow(repetition, [longClip, { ...longClip, peakMs: 200 }]).beforeMs).toBe(200);
});

test('ends no later than the last tracked frame of any clip', () => {
  const shortClip = { peakMs: 1000, frames: [buildPoseFrame(1300), { timeMs: 2000, landmarks: [] }] };
  expect(calculatePeakWindow(repetition, [longClip, shortClip]).afterMs).toBe(300);
});
