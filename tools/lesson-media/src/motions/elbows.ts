import { CROSS_HALF_TURN, CROSS_PEAK } from './punches';
import { LEFT_TEMPLE_GUARD, RIGHT_TEMPLE_GUARD, STANCE, advanceStance } from './stance';
import type { Motion } from '../animation/motion';
import { extendPose } from '../animation/pose';

const HORIZONTAL_LIFT = extendPose(CROSS_HALF_TURN, {
  rightHand: { target: [-0.12, -0.15, 0.22], pole: [-1, -0.2, 0.2], roll: 10, shrug: 13 },
  leftHand: { target: [0.18, -0.1, 0.13] },
});

const HORIZONTAL_PEAK = extendPose(CROSS_PEAK, {
  pelvis: { angles: [16, 1, 0] },
  chest: { angles: [34, 6, 0] },
  leftHand: { ...LEFT_TEMPLE_GUARD, target: [0.19, -0.09, 0] },
  rightHand: { target: [0.05, -0.15, 0.22], pole: [-0.4, 0.22, 1], roll: 5, shrug: 19 },
});

export const HORIZONTAL_ELBOW: Motion = [
  [0, STANCE],
  [0.19, HORIZONTAL_LIFT],
  [0.33, HORIZONTAL_PEAK],
  [0.41, HORIZONTAL_PEAK],
  [0.6, HORIZONTAL_LIFT],
  [0.85, STANCE],
  [1, STANCE],
];

const UPWARD_LIFT = extendPose(STANCE, {
  pelvis: { position: [-0.015, 0.895, -0.01], angles: [-33, 0, 0] },
  chest: { angles: [-2, 8, 0] },
  leftHand: { target: [0.14, -0.03, 0.22], pole: [0.1, -0.6, 1], shrug: 12 },
  rightHand: { target: [-0.175, -0.11, 0.09] },
});

const UPWARD_PEAK = extendPose(STANCE, {
  pelvis: { position: [-0.01, 0.92, 0], angles: [-42, 0, 0] },
  chest: { angles: [-12, 3, 0] },
  head: { angles: [-14, 10, 3] },
  leftHand: { target: [0.145, 0.04, 0.11], pole: [-0.1, 0.2, 1], roll: 15, shrug: 22 },
  rightHand: { ...RIGHT_TEMPLE_GUARD, target: [-0.19, -0.1, 0.01] },
  leftFoot: { yaw: -22, heelLift: 14 },
  rightFoot: { heelLift: 24 },
});

export const UPWARD_ELBOW: Motion = [
  [0, STANCE],
  [0.16, extendPose(STANCE, { pelvis: { position: [-0.015, 0.88, -0.02], angles: [-24, 1, 0] } })],
  [0.28, UPWARD_LIFT],
  [0.4, UPWARD_PEAK],
  [0.48, UPWARD_PEAK],
  [0.64, UPWARD_LIFT],
  [0.85, STANCE],
  [1, STANCE],
];

const SLASH_TOP = extendPose(HORIZONTAL_PEAK, {
  pelvis: { position: [0.005, 0.92, 0.05], angles: [8, 0, 0] },
  chest: { angles: [30, 4, -6] },
  rightHand: { target: [-0.04, -0.08, 0.21], pole: [-0.5, 0.9, 0.8], roll: 10, shrug: 26 },
});

const SLASH_CUT = extendPose(HORIZONTAL_PEAK, {
  pelvis: { position: [0.015, 0.875, 0.07], angles: [18, 4, 0] },
  chest: { angles: [38, 14, 2] },
  rightHand: { target: [0.04, -0.2, 0.19], pole: [-0.2, -0.25, 1], shrug: 12 },
});

export const SLASHING_ELBOW: Motion = [
  [0, STANCE],
  [0.18, extendPose(HORIZONTAL_LIFT, { rightHand: { target: [-0.15, -0.07, 0.2] } })],
  [0.34, SLASH_TOP],
  [0.38, SLASH_TOP],
  [0.51, SLASH_CUT],
  [0.56, SLASH_CUT],
  [0.73, extendPose(CROSS_HALF_TURN, { rightHand: { target: [-0.11, -0.14, 0.22], pole: [-0.5, -1, 0.4] } })],
  [0.95, STANCE],
  [1.1, STANCE],
];

const STANCE_AFTER_SPEAR = advanceStance(0.26);

const SPEAR_STEP = extendPose(UPWARD_LIFT, {
  pelvis: { position: [-0.015, 0.9, 0.08] },
  leftFoot: { target: [0.11, 0.035, 0.46] },
  rightFoot: { heelLift: 26 },
});

const SPEAR_PEAK = extendPose(UPWARD_PEAK, {
  pelvis: { position: [-0.01, 0.875, 0.22], angles: [-40, 4, -2] },
  chest: { angles: [-12, 6, -2] },
  leftHand: { target: [0.145, 0.02, 0.16], pole: [-0.15, -0.1, 1], shrug: 20 },
  leftFoot: STANCE_AFTER_SPEAR.leftFoot,
  rightFoot: { heelLift: 42 },
});

const SPEAR_REAR_STEP = extendPose(UPWARD_LIFT, {
  pelvis: { position: [-0.01, 0.9, 0.25] },
  leftFoot: STANCE_AFTER_SPEAR.leftFoot,
  rightFoot: { target: [-0.21, 0.03, -0.06], heelLift: 28 },
});

export const SPEAR_ELBOW: Motion = [
  [0, STANCE],
  [0.2, SPEAR_STEP],
  [0.38, SPEAR_PEAK],
  [0.46, extendPose(SPEAR_PEAK, { pelvis: { position: [-0.01, 0.87, 0.235] } })],
  [0.64, SPEAR_REAR_STEP],
  [0.85, STANCE_AFTER_SPEAR],
  [1, STANCE_AFTER_SPEAR],
];
