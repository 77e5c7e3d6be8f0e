/** The pose format and its transformations. Lengths are metres and angles degrees. */
import type { Point } from '../model/geometry';

/** Positive values: [turn left, lean forward, lean right] */
export type Angles = [yaw: number, pitch: number, roll: number];

export interface HandPose {
  /** Wrist IK target as an offset from the head joint, so a guard follows the head. Clamped to the arm length. */
  target: Point;
  /** Direction the elbow points in. */
  pole: Point;
  /** Forearm pronation; at 0 the thumb faces the shoulder. */
  roll: number;
  /** Clavicle elevation. */
  shrug: number;
}

export interface FootPose {
  /** World-space IK target of the ball of the foot; y = 0 is floor contact. */
  target: Point;
  /** Direction the knee points in. */
  pole: Point;
  /** Pivot around the ball of the foot. An airborne foot follows the shin instead. */
  yaw: number;
  /** Heel elevation on the floor, plantar flexion when airborne. */
  heelLift: number;
}

export interface Pose {
  /** The rig lowers `position` when a planted foot would be out of reach. */
  pelvis: { position: Point; angles: Angles };
  /** Relative to the pelvis. */
  chest: { angles: Angles };
  /** World-space, so the gaze stays on the opponent. */
  head: { angles: Angles };
  leftHand: HandPose;
  rightHand: HandPose;
  leftFoot: FootPose;
  rightFoot: FootPose;
}

export type PoseOverrides = { [Key in keyof Pose]?: Partial<Pose[Key]> };

export function extendPose(base: Pose, overrides: PoseOverrides): Pose {
  const pose = structuredClone(base);
  for (const key of Object.keys(overrides) as (keyof Pose)[]) Object.assign(pose[key], overrides[key]);
  return pose;
}

/** Moves the whole body by `offset`. */
export function translatePose(pose: Pose, offset: Point): Pose {
  const translatePoint = ([x, y, z]: Point): Point => [x + offset[0], y + offset[1], z + offset[2]];
  return extendPose(pose, {
    pelvis: { position: translatePoint(pose.pelvis.position) },
    leftFoot: { target: translatePoint(pose.leftFoot.target) },
    rightFoot: { target: translatePoint(pose.rightFoot.target) },
  });
}

const mirrorPoint = ([x, y, z]: Point): Point => [-x, y, z];
const mirrorAngles = ([yaw, pitch, roll]: Angles): Angles => [-yaw, pitch, -roll];

function mirrorLimb<Limb extends HandPose | FootPose>(limb: Limb): Limb {
  return { ...limb, target: mirrorPoint(limb.target), pole: mirrorPoint(limb.pole) };
}

/** Swaps left and right. */
export function mirrorPose({ pelvis, chest, head, leftHand, rightHand, leftFoot, rightFoot }: Pose): Pose {
  return {
    pelvis: { position: mirrorPoint(pelvis.position), angles: mirrorAngles(pelvis.angles) },
    chest: { angles: mirrorAngles(chest.angles) },
    head: { angles: mirrorAngles(head.angles) },
    leftHand: mirrorLimb(rightHand),
    rightHand: mirrorLimb(leftHand),
    leftFoot: { ...mirrorLimb(rightFoot), yaw: -rightFoot.yaw },
    rightFoot: { ...mirrorLimb(leftFoot), yaw: -leftFoot.yaw },
  };
}
