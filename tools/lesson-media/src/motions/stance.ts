/** The orthodox stance (left side leads) and the footwork that several techniques share. */
import {
  extendPose,
  mirrorPose,
  translatePose,
  type HandPose,
  type Pose,
  type PoseOverrides,
} from '../animation/pose';

export const STANCE: Pose = {
  pelvis: { position: [-0.02, 0.91, -0.02], angles: [-28, -3, 0] },
  chest: { angles: [6, 10, 0] },
  head: { angles: [-5, 10, 0] },
  leftHand: { target: [0.13, -0.12, 0.29], pole: [0.25, -1, 0.2], roll: 20, shrug: 6 },
  rightHand: { target: [-0.18, -0.135, 0.15], pole: [-0.2, -1, 0.3], roll: 15, shrug: 7 },
  leftFoot: { target: [0.11, 0, 0.32], pole: [-0.05, 0, 1], yaw: -10, heelLift: 4 },
  rightFoot: { target: [-0.21, 0, -0.2], pole: [-0.6, 0, 1], yaw: -42, heelLift: 14 },
};

/** A glove against the side of the head, for when the same shoulder turns away from the opponent. */
export const LEFT_TEMPLE_GUARD: HandPose = {
  target: [0.185, -0.145, 0.01],
  pole: [0.6, -1, 0.3],
  roll: 0,
  shrug: 7,
};
export const RIGHT_TEMPLE_GUARD: HandPose = {
  target: [-0.185, -0.145, 0.01],
  pole: [-0.6, -1, 0.3],
  roll: 0,
  shrug: 7,
};

/** Both feet skim the floor as they pass each other. */
export const MID_SWITCH = extendPose(STANCE, {
  pelvis: { position: [-0.02, 0.965, -0.04], angles: [-4, 0, 0] },
  chest: { angles: [-4, 9, 0] },
  leftHand: { target: [0.14, -0.11, 0.23] },
  rightHand: { target: [-0.14, -0.11, 0.21] },
  leftFoot: { target: [0.16, 0.035, 0.04], pole: [0.1, 0, 1], yaw: 8, heelLift: 28 },
  rightFoot: { target: [-0.21, 0.035, 0], pole: [-0.4, 0, 1], yaw: -30, heelLift: 22 },
});

/** Where the balls of the feet land after a switch. The right foot stays there as the new rear foot. */
export const SWITCHED_FEET = {
  leftFoot: { target: [0.19, 0, -0.27] },
  rightFoot: { target: [-0.21, 0, 0.2] },
} satisfies PoseOverrides;

export const advanceStance = (distance: number) => translatePose(STANCE, [0, 0, distance]);

/** The stance after a switch strike, whose left leg lands in front. */
export const STANCE_AFTER_SWITCH = advanceStance(
  SWITCHED_FEET.rightFoot.target[2] - STANCE.rightFoot.target[2],
);

/** The left foot touches down with the weight still on the right. */
export const LANDING_AFTER_SWITCH = extendPose(STANCE_AFTER_SWITCH, {
  pelvis: { position: [-0.08, 0.91, 0.28], angles: [-32, -3, 0] },
  leftFoot: { heelLift: 20 },
});

/** Turns a right-leg pose into the left-leg one that follows a switch. */
export function switchPose(pose: Pose): Pose {
  const mirrored = mirrorPose(pose);
  const [x, , z] = mirrored.rightFoot.target;
  const [supportX, , supportZ] = SWITCHED_FEET.rightFoot.target;
  return translatePose(mirrored, [supportX - x, 0, supportZ - z]);
}

/** The weight is on the rear leg, and the lead foot is about to lift or has just landed. */
export const WEIGHT_BACK = extendPose(STANCE, {
  pelvis: { position: [-0.07, 0.91, -0.11], angles: [-25, -3, 1] },
  leftFoot: { heelLift: 24 },
  rightFoot: { heelLift: 6 },
});

/** The weight is on the lead leg, and the rear foot is about to lift or has just landed. */
export const WEIGHT_FORWARD = extendPose(STANCE, {
  pelvis: { position: [0.03, 0.905, 0.1], angles: [-14, 0, 0] },
  chest: { angles: [2, 9, 0] },
  leftHand: { target: [0.13, -0.11, 0.25] },
  rightHand: { target: [-0.15, -0.12, 0.2] },
  leftFoot: { pole: [0.1, 0, 1], yaw: 6, heelLift: 8 },
  rightFoot: { pole: [-0.2, 0, 1], yaw: -22, heelLift: 42 },
});
