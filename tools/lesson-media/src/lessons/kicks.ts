import { CAST, SIDE_AZIMUTHS, type Lesson } from './lesson';
import { HEAD_KICK, LOW_KICK, REAR_BODY_KICK, SWITCH_KICK } from '../motions/round-kicks';
import { LEAD_TEEP, REAR_TEEP } from '../motions/teeps';

export const KICK_LESSONS = {
  lead_teep: {
    appearance: CAST.femaleBrown,
    motion: LEAD_TEEP,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: 58,
    peakTime: 0.63,
    pauses: [
      { criterion: 'knee_height', time: 0.43, ring: 'leftKnee' },
      { criterion: 'leg_extension', time: 0.6, line: ['leftHip', 'leftKnee', 'leftAnkle'] },
      { criterion: 'posture', time: 0.63, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.67, ring: 'rightGlove' },
      { criterion: 'retraction', time: 1.14, trail: 'leftAnkle', startTime: 0.67 },
    ],
  },
  rear_teep: {
    appearance: CAST.maleLight,
    motion: REAR_TEEP,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -58,
    peakTime: 0.73,
    pauses: [
      { criterion: 'knee_height', time: 0.53, ring: 'rightKnee' },
      { criterion: 'leg_extension', time: 0.7, line: ['rightHip', 'rightKnee', 'rightAnkle'] },
      { criterion: 'hip_drive', time: 0.72, trail: 'pelvis', startTime: 0 },
      { criterion: 'posture', time: 0.74, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.77, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 1.6, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  rear_body_kick: {
    appearance: CAST.maleTan,
    motion: REAR_BODY_KICK,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: 48,
    peakTime: 0.73,
    pauses: [
      { criterion: 'pivot', time: 0.62, ring: 'leftAnkle' },
      { criterion: 'hip_turn', time: 0.67, ring: 'rightHip' },
      { criterion: 'kick_height', time: 0.7, trail: 'rightAnkle', startTime: 0.3 },
      { criterion: 'support_leg', time: 0.73, line: ['leftHip', 'leftKnee', 'leftAnkle'] },
      { criterion: 'guard', time: 0.76, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 1.7, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  low_kick: {
    appearance: CAST.maleBrown,
    motion: LOW_KICK,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: 46,
    peakTime: 0.73,
    pauses: [
      { criterion: 'pivot', time: 0.6, ring: 'leftAnkle' },
      { criterion: 'hip_turn', time: 0.67, ring: 'rightHip' },
      { criterion: 'kick_height', time: 0.7, trail: 'rightAnkle', startTime: 0.3 },
      { criterion: 'guard', time: 0.76, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 1.7, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  switch_kick: {
    appearance: CAST.femaleTan,
    motion: SWITCH_KICK,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -50,
    peakTime: 0.73,
    pauses: [
      { criterion: 'timing', time: 0.28, line: ['leftAnkle', 'rightAnkle'] },
      { criterion: 'pivot', time: 0.62, ring: 'rightAnkle' },
      { criterion: 'hip_turn', time: 0.67, ring: 'leftHip' },
      { criterion: 'kick_height', time: 0.7, trail: 'leftAnkle', startTime: 0.32 },
      { criterion: 'guard', time: 0.76, ring: 'rightGlove' },
      { criterion: 'stance_return', time: 1.5, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  head_kick: {
    appearance: CAST.femaleLight,
    motion: HEAD_KICK,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: 52,
    peakTime: 0.73,
    pauses: [
      { criterion: 'pivot', time: 0.63, ring: 'leftAnkle' },
      { criterion: 'hip_turn', time: 0.67, ring: 'rightHip' },
      { criterion: 'kick_height', time: 0.7, trail: 'rightAnkle', startTime: 0.3 },
      { criterion: 'posture', time: 0.73, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.76, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 1.7, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
} satisfies Record<string, Lesson>;
