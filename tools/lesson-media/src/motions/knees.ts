import {
  LANDING_AFTER_SWITCH,
  MID_SWITCH,
  STANCE,
  STANCE_AFTER_SWITCH,
  SWITCHED_FEET,
  WEIGHT_FORWARD,
  advanceStance,
  switchPose,
} from './stance';
import type { Motion } from '../animation/motion';
import { extendPose, translatePose, type Pose } from '../animation/pose';

const DRIVE = extendPose(WEIGHT_FORWARD, {
  pelvis: { position: [0.05, 0.945, 0.25], angles: [0, -9, -3] },
  chest: { angles: [-4, 10, 1] },
  rightHand: { target: [-0.25, -0.3, 0.28], pole: [-0.4, -1, -0.5], shrug: 3 },
  leftFoot: { pole: [0.2, 0, 1], yaw: 16, heelLift: 18 },
  rightFoot: { target: [-0.11, 0.26, 0.06], pole: [0, 0, 1], yaw: -8, heelLift: 50 },
});

const PEAK = extendPose(STANCE, {
  pelvis: { position: [0.06, 1, 0.44], angles: [18, -31, -10] },
  chest: { angles: [-14, 11, 3] },
  head: { angles: [0, 12, 0] },
  leftHand: { target: [0.12, -0.1, 0.21], pole: [0.4, -1, 0.4] },
  rightHand: { target: [-0.32, -0.64, -0.14], pole: [-0.3, 0.1, -1], roll: 20, shrug: 0 },
  leftFoot: { pole: [0.4, 0, 1], yaw: 26, heelLift: 34 },
  rightFoot: { target: [-0.07, 0.6, 0.58], pole: [0.1, 0.6, 1], yaw: 0, heelLift: 55 },
});

export const STRAIGHT_KNEE: Motion = [
  [0, STANCE],
  [0.22, WEIGHT_FORWARD],
  [0.37, DRIVE],
  [0.55, PEAK],
  [0.62, PEAK],
  [0.85, DRIVE],
  [1.04, WEIGHT_FORWARD],
  [1.3, STANCE],
];

const STEP_LENGTH = 0.24;
const advanceByStep = (pose: Pose) => translatePose(pose, [0, 0, STEP_LENGTH]);

const MID_STEP = extendPose(STANCE, {
  pelvis: { position: [-0.01, 0.905, 0.06] },
  leftFoot: { target: [0.11, 0.04, 0.45], yaw: -2 },
  rightFoot: { heelLift: 24 },
});

const STEPPED_IN = extendPose(advanceByStep(WEIGHT_FORWARD), {
  pelvis: { position: [0.02, 0.88, 0.22] },
  rightFoot: { target: STANCE.rightFoot.target },
});

const LONG_PEAK = advanceByStep(
  extendPose(PEAK, {
    pelvis: { position: [0.06, 1, 0.47], angles: [46, -23, -21] },
    chest: { angles: [-26, 12, 5] },
    leftHand: { target: [0.13, -0.1, 0.19] },
    leftFoot: { pole: [1, 0, 0.9], yaw: 52, heelLift: 36 },
    rightFoot: { target: [-0.08, 0.61, 0.64], pole: [0.2, 0.6, 1] },
  }),
);

export const STEP_IN_KNEE: Motion = [
  [0, STANCE],
  [0.17, MID_STEP],
  [0.36, STEPPED_IN],
  [0.57, advanceByStep(DRIVE)],
  [0.75, LONG_PEAK],
  [0.82, LONG_PEAK],
  [1.05, advanceByStep(DRIVE)],
  [1.24, advanceByStep(WEIGHT_FORWARD)],
  [1.5, advanceByStep(STANCE)],
];

const SWITCH_KNEE_DESCENT = extendPose(switchPose(DRIVE), {
  pelvis: { position: [-0.14, 0.95, 0.26], angles: [-22, -12, 4] },
  leftFoot: { target: [0.06, 0.3, 0.6], pole: [0, 0.4, 1], yaw: -5, heelLift: 35 },
});

export const SWITCH_KNEE: Motion = [
  [0, STANCE],
  [0.14, MID_SWITCH],
  [0.27, extendPose(switchPose(WEIGHT_FORWARD), SWITCHED_FEET)],
  [
    0.32,
    extendPose(switchPose(WEIGHT_FORWARD), { ...SWITCHED_FEET, pelvis: { position: [-0.135, 0.9, 0.01] } }),
  ],
  [0.47, switchPose(DRIVE)],
  [0.64, switchPose(PEAK)],
  [0.71, switchPose(PEAK)],
  [0.96, SWITCH_KNEE_DESCENT],
  [1.15, LANDING_AFTER_SWITCH],
  [1.4, STANCE_AFTER_SWITCH],
];

const JUMP_LOAD = extendPose(STEPPED_IN, {
  pelvis: { position: [0.03, 0.8, 0.3], angles: [-12, 8, 0] },
  rightFoot: { heelLift: 52 },
});

const TAKE_OFF = extendPose(advanceByStep(DRIVE), {
  pelvis: { position: [0.05, 1, 0.5] },
  leftFoot: { heelLift: 42 },
  rightFoot: { target: [-0.11, 0.38, 0.42], pole: [0, 0.2, 1] },
});

const JUMP_APEX = extendPose(translatePose(PEAK, [0, 0.33, 0.24]), {
  pelvis: { angles: [18, -25, -8] },
  leftFoot: { target: [0.13, 0.5, 0.3], pole: [0.2, 0, 1], heelLift: 48 },
});

const STANCE_AFTER_JUMP = advanceStance(0.76);

const TOUCHDOWN = extendPose(STANCE_AFTER_JUMP, {
  pelvis: { position: [0.02, 0.98, 0.76], angles: [-12, -2, 0] },
  leftFoot: { heelLift: 32 },
  rightFoot: { target: [-0.19, 0.1, 0.6], pole: [-0.3, 0, 1], yaw: -25, heelLift: 35 },
});

/** The pelvis is at three quarters of the jump's height halfway through the fall, as on a parabola. */
const FALL = extendPose(TOUCHDOWN, {
  pelvis: { position: [0.04, 1.24, 0.72], angles: [4, -12, -3] },
  rightHand: DRIVE.rightHand,
  leftFoot: { target: [0.12, 0.31, 0.72], yaw: 8, heelLift: 40 },
  rightFoot: { target: [-0.12, 0.62, 0.76], pole: [0, 0.4, 1], yaw: -10, heelLift: 48 },
});

export const FLYING_KNEE: Motion = [
  [0, STANCE],
  [0.16, MID_STEP],
  [0.32, extendPose(STEPPED_IN, { pelvis: { position: [0.02, 0.85, 0.2] } })],
  [0.43, JUMP_LOAD],
  [0.62, TAKE_OFF],
  [0.87, JUMP_APEX],
  [1.01, FALL],
  [1.15, TOUCHDOWN],
  [1.31, extendPose(STANCE_AFTER_JUMP, { pelvis: { position: [-0.01, 0.83, 0.75], angles: [-24, 5, 0] } })],
  [1.7, STANCE_AFTER_JUMP],
];
