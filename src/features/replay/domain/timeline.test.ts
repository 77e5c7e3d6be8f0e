import { buildPoseFrame } from '@test/factories/poseTrack';

import { buildTimeline, getLandmarks } from './timeline';

/** Frames 50 ms apart, with a gap after 100 ms during which the body moves from x=0.2 to x=0.7. */
function buildTimelineWithGap(gapMs: number) {
  const frames = [0, 50, 100].map((timeMs) => buildPoseFrame(timeMs, 0.2));
  return buildTimeline([...frames, buildPoseFrame(100 + gapMs, 0.7)], 100 + gapMs);
}

test('interpolates across a gap of 250 ms', () => {
  expect(getLandmarks(buildTimelineWithGap(250), 200)[0]?.[0]).toBeCloseTo(0.4);
});

test('has no landmarks within a gap above 250 ms', () => {
  expect(getLandmarks(buildTimelineWithGap(300), 200)).toEqual([]);
});

test('holds the landmarks of a frame until the next frame', () => {
  expect(getLandmarks(buildTimelineWithGap(50), 149)[0]?.[0]).toBe(0.2);
});

test('covers the video before and after the tracked frames', () => {
  const timeline = buildTimeline([buildPoseFrame(100), buildPoseFrame(150)], 300);
  expect(timeline.map(({ timeMs }) => timeMs)).toEqual([0, 50, 100, 150, 200, 250]);
});

test.each([50, 200])('invents no landmarks outside the tracked frames, at %d ms', (timeMs) => {
  expect(getLandmarks(buildTimeline([buildPoseFrame(100), buildPoseFrame(150)], 300), timeMs)).toEqual([]);
});

test('adds no frame to a complete track with rounded times', () => {
  const frames = [0, 33, 67, 100, 133, 167].map((timeMs) => buildPoseFrame(timeMs));
  expect(buildTimeline(frames, 200)).toEqual(frames);
});

test('assumes 30 frames per second without a track', () => {
  expect(buildTimeline([], 2000)).toHaveLength(60);
});
