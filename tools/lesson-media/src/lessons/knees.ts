import { CAST, SIDE_AZIMUTHS, type Lesson } from './lesson';
import { FLYING_KNEE, STEP_IN_KNEE, STRAIGHT_KNEE, SWITCH_KNEE } from '../motions/knees';

export const KNEE_LESSONS = {
  straight_knee: {
    appearance: CAST.maleDark,
    motion: STRAIGHT_KNEE,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -56,
    peakTime: 0.58,
    pauses: [
      { criterion: 'knee_height', time: 0.55, trail: 'rightKnee', startTime: 0.22 },
      { criterion: 'hip_drive', time: 0.57, trail: 'pelvis', startTime: 0 },
      { criterion: 'posture', time: 0.6, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.62, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 1.3, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  step_in_knee: {
    appearance: CAST.femaleDark,
    motion: STEP_IN_KNEE,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -58,
    peakTime: 0.78,
    pauses: [
      { criterion: 'hip_turn', time: 0.7, ring: 'rightHip' },
      { criterion: 'hip_drive', time: 0.75, trail: 'pelvis', startTime: 0.17 },
      { criterion: 'knee_fold', time: 0.77, line: ['rightHip', 'rightKnee', 'rightAnkle'] },
      { criterion: 'support_leg', time: 0.8, line: ['leftHip', 'leftKnee', 'leftAnkle'] },
      { criterion: 'guard', time: 0.82, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 1.5, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  switch_knee: {
    appearance: CAST.femaleBrown,
    motion: SWITCH_KNEE,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: 56,
    peakTime: 0.67,
    pauses: [
      { criterion: 'timing', time: 0.28, line: ['leftAnkle', 'rightAnkle'] },
      { criterion: 'knee_height', time: 0.64, trail: 'leftKnee', startTime: 0.32 },
      { criterion: 'hip_drive', time: 0.66, trail: 'pelvis', startTime: 0.27 },
      { criterion: 'posture', time: 0.69, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.71, ring: 'rightGlove' },
      { criterion: 'stance_return', time: 1.4, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  flying_knee: {
    appearance: CAST.maleTan,
    motion: FLYING_KNEE,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -60,
    peakTime: 0.87,
    pauses: [
      { criterion: 'jump_height', time: 0.8, trail: 'pelvis', startTime: 0.43 },
      { criterion: 'knee_height', time: 0.85, ring: 'rightKnee' },
      { criterion: 'knee_fold', time: 0.87, line: ['rightHip', 'rightKnee', 'rightAnkle'] },
      { criterion: 'guard', time: 0.9, ring: 'leftGlove' },
      { criterion: 'posture', time: 1.55, line: ['pelvis', 'neck'] },
    ],
  },
} satisfies Record<string, Lesson>;
