/** Test clips for the analyser. `<lesson id>.<criterion key>` has exactly that one fault. */
import { LESSONS } from '.';
import { CAST, SIDE_AZIMUTHS, type Clip } from './lesson';
import { overrideKeyframes } from '../animation/motion';
import type { PoseOverrides } from '../animation/pose';
import { REAR_BODY_KICK } from '../motions/round-kicks';

function addFault(clip: Clip, startTime: number, endTime: number, fault: PoseOverrides): Clip {
  return { ...clip, motion: overrideKeyframes(clip.motion, startTime, endTime, fault) };
}

/** Shown by a woman, because BlazePose loses the arms of a bare torso that leans this far. */
const LEANING_CROSS = addFault({ ...LESSONS.cross, appearance: CAST.femaleLight }, 0.17, 0.52, {
  pelvis: { position: [0.01, 0.88, 0.05], angles: [0, 26, 3] },
  head: { angles: [20, 4, 0] },
});

export const FAULTY_CLIPS: Record<string, Clip> = {
  'jab.guard': addFault(LESSONS.jab, 0.13, 0.56, {
    rightHand: { target: [-0.24, -0.6, 0.06], pole: [-0.4, -1, -0.7], shrug: 0 },
  }),
  'cross.posture': addFault(LEANING_CROSS, 0.3, 0.36, {
    pelvis: { angles: [12, 42, 9] },
    chest: { angles: [46, 2, 10] },
    leftHand: { target: [0.19, -0.14, -0.1], pole: [0.5, -1, 0.2] },
    rightHand: { target: [-0.05, -0.04, 0.72] },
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
  /** A correct kick filmed from the wrong side, where the head hides a guard at the far cheek. */
  rear_body_kick_hidden_guard: {
    ...LESSONS.rear_body_kick,
    motion: overrideKeyframes(REAR_BODY_KICK, 0.57, 0.93, {
      leftHand: { target: [0.175, -0.13, -0.05], pole: [0.6, -1, -0.1], shrug: 7 },
    }),
    sideAzimuth: SIDE_AZIMUTHS.rear,
  },
};
