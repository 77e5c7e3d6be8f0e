import { STANCE, WEIGHT_BACK, WEIGHT_FORWARD } from './stance';
import type { Motion } from '../animation/motion';
import { extendPose, mirrorPose, translatePose, type Pose } from '../animation/pose';

const LEAD_CHAMBER = extendPose(STANCE, {
  pelvis: { position: [-0.12, 0.93, -0.19], angles: [-18, -14, 4] },
  chest: { angles: [8, 14, -2] },
  leftHand: { target: [0.19, -0.17, 0.31], pole: [0.5, -1, -0.2] },
  rightHand: { target: [-0.15, -0.11, 0.19] },
  leftFoot: { target: [0.02, 0.65, 0.39], pole: [0, 1, 1], heelLift: 0 },
  rightFoot: { heelLift: 6 },
});

const LEAD_PEAK = extendPose(LEAD_CHAMBER, {
  pelvis: { position: [-0.12, 0.952, -0.08], angles: [-16, -28, 8] },
  chest: { angles: [14, 14, -3] },
  leftHand: { target: [0.31, -0.72, -0.02], pole: [0.4, -0.2, -1], roll: 0, shrug: 0 },
  leftFoot: { target: [-0.02, 1.16, 0.88], pole: [0, 1, 0.2], heelLift: 18 },
  rightFoot: { yaw: -48, heelLift: 16 },
});

export const LEAD_TEEP: Motion = [
  [0, STANCE],
  [0.17, WEIGHT_BACK],
  [0.42, LEAD_CHAMBER],
  [0.6, LEAD_PEAK],
  [0.67, LEAD_PEAK],
  [0.87, extendPose(LEAD_CHAMBER, { leftFoot: { target: [0.03, 0.58, 0.37] } })],
  [1.14, WEIGHT_BACK],
  [1.4, STANCE],
];

/** Mirrors a lead teep pose onto the lead foot, which turns out less than a rear support foot. */
function convertToRearTeep(pose: Pose): Pose {
  return extendPose(translatePose(mirrorPose(pose), [-0.1, 0, 0.52]), {
    leftFoot: { target: STANCE.leftFoot.target, pole: [0.4, 0, 1], yaw: 26 },
  });
}

const REAR_CHAMBER = extendPose(convertToRearTeep(LEAD_CHAMBER), {
  pelvis: { position: [0.04, 0.93, 0.28], angles: [8, -14, -4] },
});
const REAR_PEAK = extendPose(convertToRearTeep(LEAD_PEAK), { rightFoot: { target: [-0.08, 1.16, 1.425] } });

const REAR_LEG_PASSING = extendPose(WEIGHT_FORWARD, {
  pelvis: { position: [0.04, 0.92, 0.2], angles: [-4, -5, -2] },
  leftFoot: { pole: [0.3, 0, 1], yaw: 18 },
  rightFoot: { target: [-0.13, 0.22, 0.2], pole: [-0.05, 0.2, 1], yaw: -8, heelLift: 25 },
});

export const REAR_TEEP: Motion = [
  [0, STANCE],
  [0.2, WEIGHT_FORWARD],
  [0.36, REAR_LEG_PASSING],
  [0.53, REAR_CHAMBER],
  [0.7, REAR_PEAK],
  [0.77, REAR_PEAK],
  [0.97, extendPose(REAR_CHAMBER, { rightFoot: { target: [-0.12, 0.58, 0.78] } })],
  [1.13, REAR_LEG_PASSING],
  [1.33, WEIGHT_FORWARD],
  [1.6, STANCE],
];
