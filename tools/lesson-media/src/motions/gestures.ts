/** Poses for the app's illustrations. */
import { extendPose, mirrorPose, type HandPose, type Pose } from '../animation/pose';

const STANDING: Pose = {
  pelvis: { position: [0, 0.93, 0], angles: [0, 0, 0] },
  chest: { angles: [0, 0, 0] },
  head: { angles: [0, 2, 0] },
  leftHand: { target: [0.28, -0.71, 0.05], pole: [0.4, 0, -1], roll: 0, shrug: 0 },
  rightHand: { target: [-0.28, -0.71, 0.05], pole: [-0.4, 0, -1], roll: 0, shrug: 0 },
  leftFoot: { target: [0.22, 0, 0.11], pole: [0.25, 0, 1], yaw: 14, heelLift: 0 },
  rightFoot: { target: [-0.22, 0, 0.11], pole: [-0.25, 0, 1], yaw: -14, heelLift: 0 },
};

function createSymmetricGesture(leftHand: HandPose): Pose {
  const pose = extendPose(STANDING, { leftHand });
  return extendPose(pose, { rightHand: mirrorPose(pose).rightHand });
}

export const ARMS_RAISED = extendPose(
  createSymmetricGesture({ target: [0.39, 0.25, 0.03], pole: [1, -0.5, 0.2], roll: 0, shrug: 22 }),
  { chest: { angles: [0, -5, 0] }, head: { angles: [0, -4, 0] } },
);

export const GLOVES_ON_HIPS = extendPose(
  createSymmetricGesture({ target: [0.3, -0.56, 0], pole: [1, 0.2, -0.4], roll: 20, shrug: 2 }),
  {
    pelvis: { position: [0.03, 0.93, 0], angles: [0, 0, 3] },
    chest: { angles: [0, 0, -5] },
    head: { angles: [14, 2, 2] },
  },
);

export const SHRUG = extendPose(
  createSymmetricGesture({ target: [0.43, -0.34, 0.17], pole: [-0.1, -1, -0.4], roll: -60, shrug: 14 }),
  { head: { angles: [0, 3, 10] } },
);

export const GLOVE_TO_HEAD = extendPose(STANDING, {
  head: { angles: [-8, 8, 8] },
  leftHand: GLOVES_ON_HIPS.leftHand,
  rightHand: { target: [-0.24, 0.02, -0.04], pole: [-1, -0.3, 0.3], roll: 0, shrug: 14 },
});
