import {
  LANDING_AFTER_SWITCH,
  MID_SWITCH,
  STANCE,
  STANCE_AFTER_SWITCH,
  SWITCHED_FEET,
  switchPose,
} from './stance';
import { delayKeyframes, type Keyframe, type Motion } from '../animation/motion';
import { extendPose, type Pose } from '../animation/pose';

const MID_STEP = extendPose(STANCE, {
  pelvis: { position: [0.01, 0.91, 0.02], angles: [-24, 0, 0] },
  leftFoot: { target: [0.165, 0.035, 0.335], pole: [0.2, 0, 1], yaw: 15, heelLift: 10 },
  rightFoot: { heelLift: 22 },
});

const STEPPED_OUT = extendPose(STANCE, {
  pelvis: { position: [0.08, 0.9, 0.14], angles: [-12, 2, 0] },
  chest: { angles: [4, 8, 0] },
  leftHand: { target: [0.14, -0.11, 0.25] },
  leftFoot: { target: [0.22, 0, 0.35], pole: [0.6, 0, 1], yaw: 38, heelLift: 12 },
  rightFoot: { pole: [-0.3, 0, 1], yaw: -25, heelLift: 42 },
});

const SWING = extendPose(STEPPED_OUT, {
  pelvis: { position: [0.14, 0.95, 0.29], angles: [24, -3, -14] },
  chest: { angles: [0, 6, 4] },
  head: { angles: [8, 8, -2] },
  leftHand: { target: [0.11, -0.12, 0.245], pole: [0.4, -1, 0.3] },
  rightHand: { target: [-0.17, -0.15, 0.3], pole: [-0.7, -1, 0] },
  leftFoot: { pole: [1, 0, 0.5], yaw: 68, heelLift: 20 },
  rightFoot: { target: [-0.54, 0.36, 0.28], pole: [0.1, 0.1, 1], yaw: 0, heelLift: 48 },
});

const BODY_PEAK = extendPose(STEPPED_OUT, {
  pelvis: { position: [0.17, 1.06, 0.44], angles: [82, -4, -42] },
  chest: { angles: [-26, 10, 16] },
  head: { angles: [30, 4, -6] },
  leftHand: { target: [0.04, -0.12, 0.22], pole: [0.6, -1, 0.4], roll: 0, shrug: 10 },
  rightHand: { target: [-0.36, -0.39, 0.52], pole: [-0.8, -0.5, -0.6], roll: 10, shrug: 2 },
  leftFoot: { pole: [1, 0, -0.5], yaw: 130, heelLift: 26 },
  rightFoot: { target: [0.18, 1.33, 1.47], pole: [1, 0.35, 0], yaw: 40, heelLift: 52 },
});

const BODY_TURNOVER = extendPose(BODY_PEAK, {
  pelvis: { position: [0.16, 1.01, 0.39], angles: [56, -6, -31] },
  chest: { angles: [-12, 8, 11] },
  head: { angles: [24, 6, -5] },
  leftHand: { target: [0.06, -0.12, 0.23] },
  rightHand: { target: [-0.28, -0.18, 0.46], pole: [-1, -0.4, -0.5] },
  leftFoot: { pole: [1, 0, 0], yaw: 104, heelLift: 24 },
  rightFoot: { target: [-0.51, 0.96, 1.1], pole: [0.8, 0.45, 0.6], yaw: 20 },
});

const LOW_SWING = extendPose(SWING, {
  pelvis: { position: [0.15, 0.9, 0.28], angles: [18, 0, -8] },
  leftFoot: { pole: [1, 0, 0.7], yaw: 58, heelLift: 12 },
  rightFoot: { target: [-0.48, 0.2, 0.22] },
});

const LOW_TURNOVER = extendPose(BODY_TURNOVER, {
  pelvis: { position: [0.18, 0.91, 0.37], angles: [48, -3, -18] },
  chest: { angles: [-8, 10, 6] },
  leftFoot: { pole: [1, 0, 0.3], yaw: 86, heelLift: 13 },
  rightFoot: { target: [-0.42, 0.46, 0.97], pole: [0.7, 0.4, 0.7] },
});

const LOW_PEAK = extendPose(BODY_PEAK, {
  pelvis: { position: [0.19, 0.915, 0.43], angles: [72, -2, -24] },
  chest: { angles: [-20, 12, 6] },
  rightHand: { target: [-0.34, -0.48, 0.42] },
  leftFoot: { pole: [1, 0, 0], yaw: 106, heelLift: 14 },
  rightFoot: { target: [0.2, 0.57, 1.39], pole: [1, 0.25, 0.1] },
});

const HEAD_TURNOVER = extendPose(BODY_TURNOVER, {
  pelvis: { position: [0.16, 1.03, 0.39], angles: [58, -8, -41] },
  chest: { angles: [-12, 10, 17] },
  rightHand: { target: [-0.44, -0.2, 0.28] },
  leftFoot: { yaw: 114 },
  rightFoot: { target: [-0.44, 1.25, 1.06], pole: [0.8, 0.6, 0.5] },
});

const HEAD_PEAK = extendPose(BODY_PEAK, {
  pelvis: { position: [0.17, 1.09, 0.44], angles: [90, -2, -53] },
  chest: { angles: [-26, 12, 21] },
  head: { angles: [30, 0, -10] },
  rightHand: { target: [-0.36, -0.36, 0.54] },
  leftFoot: { pole: [0.8, 0, -0.8], yaw: 152, heelLift: 28 },
  rightFoot: { target: [0.22, 1.71, 1.31], pole: [1, 0.3, -0.1] },
});

/** From the planted step, through the kick, back to the stance. The leg returns along the arc that it went out on. */
function createSwingKeyframes(swing: Pose, turnover: Pose, peak: Pose): Keyframe[] {
  return [
    [0, STEPPED_OUT],
    [0.16, swing],
    [0.28, turnover],
    [0.4, peak],
    [0.46, peak],
    [0.62, turnover],
    [0.79, swing],
    [1, STEPPED_OUT],
    [1.2, MID_STEP],
    [1.4, STANCE],
  ];
}

function prependStep(swingKeyframes: Keyframe[]): Motion {
  return [[0, STANCE], [0.16, MID_STEP], ...delayKeyframes(swingKeyframes, 0.3)];
}

export const BODY_KICK_SWING = createSwingKeyframes(SWING, BODY_TURNOVER, BODY_PEAK);
export const REAR_BODY_KICK = prependStep(BODY_KICK_SWING);
export const LOW_KICK = prependStep(createSwingKeyframes(LOW_SWING, LOW_TURNOVER, LOW_PEAK));
export const HEAD_KICK = prependStep(createSwingKeyframes(SWING, HEAD_TURNOVER, HEAD_PEAK));

const SWITCH_KICK_DESCENT = extendPose(switchPose(SWING), {
  pelvis: { position: [-0.14, 0.96, 0.25], angles: [-46, -8, 16] },
  rightFoot: { yaw: -76 },
  leftFoot: { target: [0.16, 0.42, 0.78], pole: [-0.4, 0.5, 1], yaw: -15, heelLift: 35 },
});

export const SWITCH_KICK: Motion = [
  [0, STANCE],
  [0.14, MID_SWITCH],
  [0.27, extendPose(switchPose(STEPPED_OUT), SWITCHED_FEET)],
  [
    0.32,
    extendPose(switchPose(STEPPED_OUT), { ...SWITCHED_FEET, pelvis: { position: [-0.085, 0.895, 0.02] } }),
  ],
  [0.47, switchPose(SWING)],
  [0.58, switchPose(BODY_TURNOVER)],
  [0.7, switchPose(BODY_PEAK)],
  [0.76, switchPose(BODY_PEAK)],
  [1.05, SWITCH_KICK_DESCENT],
  [1.27, LANDING_AFTER_SWITCH],
  [1.5, STANCE_AFTER_SWITCH],
];
