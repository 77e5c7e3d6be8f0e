import { BODY_KICK_SWING } from './round-kicks';
import { STANCE, WEIGHT_BACK } from './stance';
import { delayKeyframes, type Motion } from '../animation/motion';
import { extendPose } from '../animation/pose';

const GUARD_DOWN = extendPose(STANCE, {
  pelvis: { position: [-0.02, 0.91, -0.03] },
  chest: { angles: [6, 3, 0] },
  head: { angles: [-5, 2, 0] },
  leftHand: { target: [0.24, -0.68, 0.2], pole: [0.4, -0.5, -1], roll: 0, shrug: 0 },
  rightHand: { target: [-0.29, -0.68, 0.02], pole: [-0.2, -0.5, -1], roll: 0, shrug: 0 },
  rightFoot: { heelLift: 6 },
});

const ROCKED_BACK = extendPose(STANCE, {
  pelvis: { position: [-0.035, 0.9, -0.055] },
  leftFoot: { heelLift: 16 },
  rightFoot: { heelLift: 7 },
});

export const STANCE_AND_GUARD: Motion = [
  [0, GUARD_DOWN],
  [
    0.3,
    extendPose(STANCE, {
      chest: { angles: [6, 6, 0] },
      leftHand: { target: [0.18, -0.4, 0.36], pole: [0.3, -1, -0.4], shrug: 2 },
      rightHand: { target: [-0.22, -0.41, 0.2], pole: [-0.3, -1, -0.4], shrug: 2 },
    }),
  ],
  [0.6, STANCE],
  [1.05, ROCKED_BACK],
  [1.5, STANCE],
  [1.95, ROCKED_BACK],
  [2.4, STANCE],
];

const CHECK_PEAK = extendPose(STANCE, {
  pelvis: { position: [-0.12, 0.93, -0.21], angles: [-12, -9, 6] },
  chest: { angles: [2, 21, -10] },
  head: { angles: [0, 9, 0] },
  leftHand: { target: [0.16, -0.13, 0.22], pole: [0.3, -1, 0.3], shrug: 4 },
  rightHand: { target: [-0.17, -0.13, 0.16] },
  leftFoot: { target: [0.24, 0.57, 0.2], pole: [0.55, 0.6, 0.9], yaw: 35, heelLift: 5 },
  rightFoot: { heelLift: 0 },
});

export const LEAD_CHECK: Motion = [
  [0, STANCE],
  [0.14, WEIGHT_BACK],
  [0.4, CHECK_PEAK],
  [0.52, CHECK_PEAK],
  [0.84, WEIGHT_BACK],
  [1.1, STANCE],
];

const LONG_GUARD_FRAME = extendPose(STANCE, {
  pelvis: { position: [-0.025, 0.9, -0.035], angles: [-31, 0, 0] },
  chest: { angles: [-2, 9, 0] },
  head: { angles: [-6, 15, 2] },
  leftHand: { target: [0.08, -0.03, 0.575], pole: [0.6, -1, 0], roll: 55, shrug: 21 },
  rightHand: { target: [-0.15, -0.08, 0.15], shrug: 11 },
});

export const LONG_GUARD: Motion = [
  [0, STANCE],
  [0.35, LONG_GUARD_FRAME],
  [0.9, extendPose(LONG_GUARD_FRAME, { pelvis: { position: [-0.02, 0.893, -0.02] } })],
  [1.45, LONG_GUARD_FRAME],
  [1.8, STANCE],
];

const REAR_FOOT_SLIDE = extendPose(STANCE, {
  pelvis: { position: [-0.03, 0.9, -0.07], angles: [-29, -6, 3] },
  rightFoot: { target: [-0.22, 0.025, -0.28] },
});

const LEAN_PEAK = extendPose(STANCE, {
  pelvis: { position: [-0.06, 0.865, -0.17], angles: [-32, -25, 14] },
  chest: { angles: [4, 0, 2] },
  head: { angles: [-8, 4, 3] },
  leftHand: { target: [0.13, -0.13, 0.33] },
  rightHand: { target: [-0.16, -0.11, 0.17], pole: [-0.3, -1, 0.5] },
  leftFoot: { heelLift: 10 },
  rightFoot: { target: [-0.23, 0, -0.36], pole: [-0.8, 0, 1], yaw: -50, heelLift: 4 },
});

export const LEAN_BACK: Motion = [
  [0, STANCE],
  [0.14, REAR_FOOT_SLIDE],
  [
    0.27,
    extendPose(LEAN_PEAK, {
      pelvis: { position: [-0.05, 0.88, -0.13], angles: [-31, -17, 10] },
      chest: { angles: [5, 4, 1] },
    }),
  ],
  [0.42, LEAN_PEAK],
  [0.5, LEAN_PEAK],
  [
    0.78,
    extendPose(STANCE, {
      pelvis: { position: [-0.025, 0.89, -0.06], angles: [-29, -3, 2] },
      rightFoot: { ...LEAN_PEAK.rightFoot, heelLift: 18 },
    }),
  ],
  [0.93, extendPose(REAR_FOOT_SLIDE, { pelvis: STANCE.pelvis })],
  [1.1, STANCE],
];

/** The male physiques have a shorter torso, so in CHECK_PEAK their elbow would sink into the thigh. */
const HIGH_GUARD_CHECK = extendPose(CHECK_PEAK, { leftHand: { target: [0.16, -0.09, 0.22], shrug: 8 } });

/** The checking foot comes down straight into the kick's outward step. */
const CHECK_DESCENT = extendPose(STANCE, {
  pelvis: { position: [-0.03, 0.92, -0.04], angles: [-14, -2, 2] },
  leftFoot: { target: [0.23, 0.15, 0.32], pole: [0.55, 0.2, 1], yaw: 36, heelLift: 12 },
});

export const CHECK_AND_COUNTER: Motion = [
  [0, STANCE],
  [0.14, WEIGHT_BACK],
  [0.4, HIGH_GUARD_CHECK],
  [0.47, HIGH_GUARD_CHECK],
  [0.67, CHECK_DESCENT],
  ...delayKeyframes(BODY_KICK_SWING, 0.8),
];
