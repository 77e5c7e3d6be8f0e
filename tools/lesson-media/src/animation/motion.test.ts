import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDuration, padWithIdle, samplePose, type Motion } from './motion';
import { STANCE, advanceStance } from '../motions/stance';

const STEP_THEN_HOLD: Motion = [
  [0, STANCE],
  [1, advanceStance(1)],
  [2, advanceStance(1)],
];

test('does not overshoot between two equal keyframes', () => {
  assert.deepEqual(samplePose(STEP_THEN_HOLD, 1.25), advanceStance(1));
});

test('keeps the last pose after the last keyframe', () => {
  assert.deepEqual(samplePose(STEP_THEN_HOLD, 5), advanceStance(1));
});

test('idles where the motion ended, not where it began', () => {
  const padded = padWithIdle(STEP_THEN_HOLD);

  assert.deepEqual(samplePose(padded, getDuration(padded) - 0.3).leftFoot, advanceStance(1).leftFoot);
});
