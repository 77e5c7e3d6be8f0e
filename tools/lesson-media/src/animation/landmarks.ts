/** Named points of a posed fighter. */
import type { Vector3 } from 'three';

import type { BoneTransforms } from './rig';
import { getDirection } from '../model/geometry';
import type { BoneName, Side } from '../model/skeleton';

const createJointLocator = (bone: BoneName) => (bones: BoneTransforms) => bones[bone].position;

const createGloveLocator = (side: Side) => (bones: BoneTransforms) => {
  const wrist = bones[`${side}Hand`].position;
  return getDirection(bones[`${side}Forearm`].position, wrist).multiplyScalar(0.08).add(wrist);
};

const LOCATORS = {
  head: createJointLocator('head'),
  neck: createJointLocator('neck'),
  pelvis: createJointLocator('pelvis'),
  leftShoulder: createJointLocator('leftUpperArm'),
  rightShoulder: createJointLocator('rightUpperArm'),
  leftElbow: createJointLocator('leftForearm'),
  rightElbow: createJointLocator('rightForearm'),
  leftWrist: createJointLocator('leftHand'),
  rightWrist: createJointLocator('rightHand'),
  leftGlove: createGloveLocator('left'),
  rightGlove: createGloveLocator('right'),
  leftHip: createJointLocator('leftThigh'),
  rightHip: createJointLocator('rightThigh'),
  leftKnee: createJointLocator('leftShin'),
  rightKnee: createJointLocator('rightShin'),
  leftAnkle: createJointLocator('leftFoot'),
  rightAnkle: createJointLocator('rightFoot'),
};

export type Landmark = keyof typeof LOCATORS;

export function locateLandmark(bones: BoneTransforms, landmark: Landmark): Vector3 {
  return LOCATORS[landmark](bones);
}
