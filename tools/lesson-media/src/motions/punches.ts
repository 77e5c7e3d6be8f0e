import { LEFT_TEMPLE_GUARD, RIGHT_TEMPLE_GUARD, STANCE } from './stance';
import type { Motion } from '../animation/motion';
import { extendPose } from '../animation/pose';

const JAB_PEAK = extendPose(STANCE, {
  pelvis: { position: [-0.01, 0.895, 0.04], angles: [-38, 2, 0] },
  chest: { angles: [-12, 9, 0] },
  head: { angles: [-10, 13, 3] },
  leftHand: { target: [0.04, -0.06, 0.67], pole: [0.7, -1, 0], roll: 50, shrug: 19 },
  rightHand: RIGHT_TEMPLE_GUARD,
  leftFoot: { target: [0.11, 0, 0.4] },
  rightFoot: { heelLift: 27 },
});

const JAB_STEP = extendPose(STANCE, {
  pelvis: { position: [-0.015, 0.902, 0], angles: [-32, 1, 0] },
  chest: { angles: [0, 10, 0] },
  leftHand: { target: [0.1, -0.1, 0.39], roll: 28, shrug: 9 },
  rightHand: { target: [-0.17, -0.12, 0.11] },
  leftFoot: { target: [0.11, 0.025, 0.36] },
  rightFoot: { heelLift: 20 },
});

const STEPPED_IN = extendPose(STANCE, {
  pelvis: { position: [-0.015, 0.895, 0.01] },
  leftFoot: JAB_PEAK.leftFoot,
  rightFoot: { heelLift: 18 },
});

const STEP_BACK = extendPose(STANCE, {
  pelvis: { position: [-0.03, 0.905, -0.035] },
  leftFoot: { target: [0.11, 0.025, 0.36], heelLift: 10 },
});

export const JAB: Motion = [
  [0, STANCE],
  [0.13, JAB_STEP],
  [0.26, JAB_PEAK],
  [0.31, JAB_PEAK],
  [0.56, STEPPED_IN],
  [0.73, STEP_BACK],
  [0.9, STANCE],
];

/** The rear heel, hip and shoulder have turned through. The rear uppercut and elbows share this turn. */
export const CROSS_PEAK = extendPose(STANCE, {
  pelvis: { position: [0.01, 0.9, 0.06], angles: [12, 2, 0] },
  chest: { angles: [30, 8, 2] },
  head: { angles: [8, 13, -3] },
  leftHand: LEFT_TEMPLE_GUARD,
  rightHand: { target: [-0.05, -0.06, 0.68], pole: [-0.7, -1, 0], roll: 50, shrug: 18 },
  leftFoot: { heelLift: 0 },
  rightFoot: { pole: [0.1, 0, 1], yaw: -2, heelLift: 44 },
});

export const CROSS_HALF_TURN = extendPose(STANCE, {
  pelvis: { position: [-0.005, 0.9, 0.02], angles: [-6, 1, 0] },
  chest: { angles: [10, 10, 1] },
  head: { angles: [0, 11, -1] },
  leftHand: { target: [0.16, -0.115, 0.17] },
  rightHand: { target: [-0.13, -0.1, 0.32], roll: 25, shrug: 10 },
  rightFoot: { pole: [-0.2, 0, 1], yaw: -20, heelLift: 32 },
});

export const CROSS: Motion = [
  [0, STANCE],
  [0.17, CROSS_HALF_TURN],
  [0.3, CROSS_PEAK],
  [0.36, CROSS_PEAK],
  [0.52, CROSS_HALF_TURN],
  [0.74, STANCE],
  [0.9, STANCE],
];

const STEPPED_HALF_TURN = extendPose(CROSS_HALF_TURN, {
  pelvis: { position: [0, 0.89, 0.06] },
  leftFoot: JAB_PEAK.leftFoot,
});
const STEPPED_CROSS_PEAK = extendPose(CROSS_PEAK, {
  pelvis: { position: [0.01, 0.89, 0.1] },
  leftFoot: JAB_PEAK.leftFoot,
});

export const JAB_CROSS: Motion = [
  [0, STANCE],
  [0.13, JAB_STEP],
  [0.26, JAB_PEAK],
  [0.31, JAB_PEAK],
  [0.49, extendPose(STEPPED_HALF_TURN, { leftHand: { target: [0.15, -0.11, 0.24] } })],
  [0.63, STEPPED_CROSS_PEAK],
  [0.69, STEPPED_CROSS_PEAK],
  [0.85, STEPPED_HALF_TURN],
  [1.05, STEPPED_IN],
  [1.22, STEP_BACK],
  [1.4, STANCE],
];

const HOOK_LOAD = extendPose(STANCE, {
  pelvis: { position: [0.01, 0.89, 0.01], angles: [-16, 1, 0] },
  chest: { angles: [10, 11, -3] },
  leftHand: { target: [0.16, -0.12, 0.25], pole: [0.5, -1, 0] },
  rightHand: { target: [-0.15, -0.12, 0.18] },
  rightFoot: { heelLift: 22 },
});

const HOOK_SWING = extendPose(STANCE, {
  pelvis: { position: [-0.005, 0.89, 0], angles: [-36, 1, 0] },
  chest: { angles: [4, 9, 0] },
  leftHand: { target: [0.25, -0.09, 0.38], pole: [1, -0.25, -0.2], roll: 12, shrug: 11 },
  rightHand: { target: [-0.17, -0.12, 0.1] },
  leftFoot: { pole: [-0.4, 0, 1], yaw: -32, heelLift: 18 },
  rightFoot: { heelLift: 8 },
});

const HOOK_PEAK = extendPose(STANCE, {
  pelvis: { position: [-0.02, 0.895, -0.01], angles: [-50, 1, 0] },
  chest: { angles: [-10, 7, -2] },
  head: { angles: [-16, 11, 3] },
  leftHand: { target: [0.04, -0.08, 0.49], pole: [1, 0.05, 0.2], roll: 8, shrug: 15 },
  rightHand: { ...RIGHT_TEMPLE_GUARD, target: [-0.19, -0.14, -0.02] },
  leftFoot: { pole: [-0.8, 0, 1], yaw: -58, heelLift: 28 },
  rightFoot: { pole: [-0.9, 0, 0.9], heelLift: 0 },
});

export const LEAD_HOOK: Motion = [
  [0, STANCE],
  [0.2, HOOK_LOAD],
  [0.33, HOOK_SWING],
  [0.45, HOOK_PEAK],
  [0.5, HOOK_PEAK],
  [0.85, STANCE],
  [1, STANCE],
];

const UPPERCUT_DIP = extendPose(STANCE, {
  pelvis: { position: [-0.035, 0.855, -0.03], angles: [-33, 3, 0] },
  chest: { angles: [3, 12, 5] },
  rightHand: { target: [-0.15, -0.19, 0.16], shrug: 3 },
});

const UPPERCUT_DRIVE = extendPose(CROSS_HALF_TURN, {
  pelvis: { position: [-0.01, 0.87, 0.02] },
  chest: { angles: [10, 10, 6] },
  rightHand: { target: [-0.11, -0.24, 0.3], pole: [-0.2, -1, 0], roll: -30, shrug: 4 },
});

const UPPERCUT_PEAK = extendPose(CROSS_PEAK, {
  pelvis: { position: [0.01, 0.915, 0.06], angles: [12, 0, 0] },
  chest: { angles: [26, 5, 3] },
  rightHand: { target: [-0.04, -0.05, 0.42], pole: [-0.15, -1, 0.3], roll: -65, shrug: 12 },
});

export const REAR_UPPERCUT: Motion = [
  [0, STANCE],
  [0.22, UPPERCUT_DIP],
  [0.35, UPPERCUT_DRIVE],
  [0.49, UPPERCUT_PEAK],
  [0.54, UPPERCUT_PEAK],
  [0.92, STANCE],
  [1, STANCE],
];
