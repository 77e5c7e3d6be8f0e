import { CAST, SIDE_AZIMUTHS, type Lesson } from './lesson';
import { CROSS, JAB, JAB_CROSS, LEAD_HOOK, REAR_UPPERCUT } from '../motions/punches';

export const PUNCH_LESSONS = {
  jab: {
    appearance: CAST.femaleLight,
    motion: JAB,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -45,
    peakTime: 0.28,
    pauses: [
      { criterion: 'stance', time: 0, line: ['leftAnkle', 'rightAnkle'] },
      { criterion: 'arm_extension', time: 0.26, line: ['leftShoulder', 'leftElbow', 'leftWrist'] },
      { criterion: 'guard', time: 0.28, ring: 'rightGlove' },
      { criterion: 'posture', time: 0.31, line: ['pelvis', 'neck'] },
      { criterion: 'retraction', time: 0.56, trail: 'leftGlove', startTime: 0.31 },
    ],
  },
  cross: {
    appearance: CAST.maleTan,
    motion: CROSS,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -52,
    peakTime: 0.33,
    pauses: [
      { criterion: 'shoulder_turn', time: 0.26, ring: 'rightShoulder' },
      { criterion: 'arm_extension', time: 0.3, line: ['rightShoulder', 'rightElbow', 'rightWrist'] },
      { criterion: 'guard', time: 0.33, ring: 'leftGlove' },
      { criterion: 'posture', time: 0.36, line: ['pelvis', 'neck'] },
      { criterion: 'retraction', time: 0.7, trail: 'rightGlove', startTime: 0.36 },
    ],
  },
  jab_cross: {
    appearance: CAST.femaleDark,
    motion: JAB_CROSS,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -48,
    peakTime: 0.66,
    pauses: [
      { criterion: 'arm_extension', time: 0.28, line: ['leftShoulder', 'leftElbow', 'leftWrist'] },
      { criterion: 'timing', time: 0.57, trail: 'rightGlove', startTime: 0.31 },
      { criterion: 'shoulder_turn', time: 0.63, ring: 'rightShoulder' },
      { criterion: 'guard', time: 0.66, ring: 'leftGlove' },
      { criterion: 'posture', time: 0.69, line: ['pelvis', 'neck'] },
    ],
  },
  lead_hook: {
    appearance: CAST.maleDark,
    motion: LEAD_HOOK,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -32,
    peakTime: 0.42,
    pauses: [
      { criterion: 'elbow_height', time: 0.4, line: ['leftShoulder', 'leftElbow', 'leftWrist'] },
      { criterion: 'shoulder_turn', time: 0.45, ring: 'leftShoulder' },
      { criterion: 'posture', time: 0.47, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.5, ring: 'rightGlove' },
      { criterion: 'retraction', time: 0.85, trail: 'leftGlove', startTime: 0.5 },
    ],
  },
  rear_uppercut: {
    appearance: CAST.maleBrown,
    motion: REAR_UPPERCUT,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -50,
    peakTime: 0.5,
    pauses: [
      { criterion: 'wind_up', time: 0.24, ring: 'rightGlove' },
      { criterion: 'shoulder_turn', time: 0.44, ring: 'rightShoulder' },
      { criterion: 'arm_bend', time: 0.49, line: ['rightShoulder', 'rightElbow', 'rightWrist'] },
      { criterion: 'guard', time: 0.51, ring: 'leftGlove' },
      { criterion: 'posture', time: 0.54, line: ['pelvis', 'neck'] },
    ],
  },
} satisfies Record<string, Lesson>;
