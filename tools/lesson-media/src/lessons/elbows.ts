import { CAST, SIDE_AZIMUTHS, type Lesson } from './lesson';
import { HORIZONTAL_ELBOW, SLASHING_ELBOW, SPEAR_ELBOW, UPWARD_ELBOW } from '../motions/elbows';

export const ELBOW_LESSONS = {
  horizontal_elbow: {
    appearance: CAST.maleLight,
    motion: HORIZONTAL_ELBOW,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -58,
    stillAzimuth: 62,
    peakTime: 0.36,
    pauses: [
      { criterion: 'elbow_height', time: 0.29, ring: 'rightElbow' },
      { criterion: 'arm_fold', time: 0.33, line: ['rightShoulder', 'rightElbow', 'rightWrist'] },
      { criterion: 'shoulder_turn', time: 0.36, ring: 'rightShoulder' },
      { criterion: 'guard', time: 0.38, ring: 'leftGlove' },
      { criterion: 'posture', time: 0.41, line: ['pelvis', 'neck'] },
    ],
  },
  upward_elbow: {
    appearance: CAST.femaleBrown,
    motion: UPWARD_ELBOW,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -50,
    peakTime: 0.44,
    pauses: [
      { criterion: 'shoulder_turn', time: 0.35, ring: 'leftShoulder' },
      { criterion: 'elbow_height', time: 0.4, trail: 'leftElbow', startTime: 0.16 },
      { criterion: 'arm_fold', time: 0.44, line: ['leftShoulder', 'leftElbow', 'leftWrist'] },
      { criterion: 'guard', time: 0.48, ring: 'rightGlove' },
      { criterion: 'retraction', time: 0.85, trail: 'leftElbow', startTime: 0.48 },
    ],
  },
  slashing_elbow: {
    appearance: CAST.femaleLight,
    motion: SLASHING_ELBOW,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -58,
    stillAzimuth: 64,
    peakTime: 0.36,
    pauses: [
      { criterion: 'elbow_height', time: 0.34, ring: 'rightElbow' },
      { criterion: 'arm_fold', time: 0.36, line: ['rightShoulder', 'rightElbow', 'rightWrist'] },
      { criterion: 'guard', time: 0.38, ring: 'leftGlove' },
      { criterion: 'downward_cut', time: 0.51, trail: 'rightElbow', startTime: 0.38 },
      { criterion: 'shoulder_turn', time: 0.56, ring: 'rightShoulder' },
      { criterion: 'retraction', time: 0.95, trail: 'rightElbow', startTime: 0.56 },
    ],
  },
  spear_elbow: {
    appearance: CAST.femaleTan,
    motion: SPEAR_ELBOW,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -56,
    peakTime: 0.42,
    pauses: [
      { criterion: 'step_in', time: 0.38, trail: 'pelvis', startTime: 0 },
      { criterion: 'elbow_height', time: 0.41, ring: 'leftElbow' },
      { criterion: 'guard', time: 0.43, ring: 'rightGlove' },
      { criterion: 'posture', time: 0.46, line: ['pelvis', 'neck'] },
      { criterion: 'stance', time: 0.9, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
} satisfies Record<string, Lesson>;
