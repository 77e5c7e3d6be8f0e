/** Test clips for the analyser. `<lesson id>.<criterion key>` has exactly that one fault. */
import { LESSONS } from '.';
import { SIDE_AZIMUTHS, type Clip } from './lesson';
import { overrideKeyframes } from '../animation/motion';
import type { PoseOverrides } from '../animation/pose';
import { REAR_BODY_KICK } from '../motions/round-kicks';

function addFault(clip: Clip, startTime: number, endTime: number, fault: PoseOverrides): Clip {
  return { ...clip, motion: overrideKeyframes(clip.motion, startTime, endTime, fault) };
}

export const FAULTY_CLIPS: Record<string, Clip> = {
  'jab.guard': addFault(LESSONS.jab, 0.13, 0.56, {
    rightHand: { target: [-0.22, -0.52, 0.08], pole: [-0.4, -1, -0.7], shrug: 0 },
  }),
  'cross.posture': addFault(LESSONS.cross, 0.17, 0.52, {
    pelvis: { position: [0.01, 0.88, 0.02], angles: [12, 34, 6] },
    chest: { angles: [30, 16, 8] },
    head: { angles: [8, 22, -3] },
  }),
  'lead_teep.guard': addFault(LESSONS.lead_teep, 0.42, 0.87, {
    rightHand: { target: [-0.3, -0.62, 0.14], pole: [-0.4, -0.5, -1], shrug: 0 },
  }),
  'head_kick.kick_height': addFault({ ...LESSONS.head_kick, motion: REAR_BODY_KICK }, 0.7, 0.76, {
    rightFoot: { target: [0.18, 1.08, 1.5] },
  }),
  'straight_knee.posture': addFault(LESSONS.straight_knee, 0.55, 0.62, {
    pelvis: { angles: [16, 2, 0] },
    chest: { angles: [-14, 24, 0] },
  }),
  'horizontal_elbow.guard': addFault(LESSONS.horizontal_elbow, 0.19, 0.6, {
    leftHand: { target: [0.25, -0.53, 0.06], pole: [0.4, -1, -0.7], shrug: 0 },
  }),
  'stance_and_guard.guard': addFault(LESSONS.stance_and_guard, 0.3, 2.4, {
    leftHand: { target: [0.14, -0.39, 0.3], shrug: 1 },
    rightHand: { target: [-0.2, -0.39, 0.16], pole: [-0.3, -1, -0.4], shrug: 1 },
  }),
  'long_guard.lead_hand_height': addFault(LESSONS.long_guard, 0.35, 1.45, {
    leftHand: { target: [0.08, -0.42, 0.52], shrug: 2 },
  }),
  /** A correct kick filmed from the wrong side, where the body hides the guard hand. */
  rear_body_kick_hidden_guard: { ...LESSONS.rear_body_kick, sideAzimuth: SIDE_AZIMUTHS.rear },
};
