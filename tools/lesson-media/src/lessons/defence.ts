import { CAST, SIDE_AZIMUTHS, type Lesson } from './lesson';
import { CHECK_AND_COUNTER, LEAD_CHECK, LEAN_BACK, LONG_GUARD, STANCE_AND_GUARD } from '../motions/defence';

export const DEFENCE_LESSONS = {
  stance_and_guard: {
    appearance: CAST.maleBrown,
    motion: STANCE_AND_GUARD,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -18,
    peakTime: 1.5,
    pauses: [
      { criterion: 'stance', time: 0, line: ['leftAnkle', 'rightAnkle'] },
      { criterion: 'guard', time: 0.6, ring: 'rightGlove' },
      { criterion: 'elbow_height', time: 1.2, ring: 'rightElbow' },
      { criterion: 'posture', time: 1.8, line: ['pelvis', 'neck'] },
    ],
  },
  lead_check: {
    appearance: CAST.femaleTan,
    motion: LEAD_CHECK,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: -14,
    peakTime: 0.45,
    pauses: [
      { criterion: 'knee_height', time: 0.4, trail: 'leftKnee', startTime: 0.1 },
      { criterion: 'knee_elbow_gap', time: 0.44, line: ['leftKnee', 'leftElbow'] },
      { criterion: 'guard', time: 0.48, ring: 'leftGlove' },
      { criterion: 'posture', time: 0.52, line: ['pelvis', 'neck'] },
      { criterion: 'retraction', time: 0.86, trail: 'leftAnkle', startTime: 0.52 },
    ],
  },
  long_guard: {
    appearance: CAST.femaleDark,
    motion: LONG_GUARD,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -36,
    stillAzimuth: 76,
    peakTime: 0.9,
    pauses: [
      { criterion: 'arm_extension', time: 0.35, line: ['leftShoulder', 'leftElbow', 'leftWrist'] },
      { criterion: 'lead_hand_height', time: 0.6, ring: 'leftGlove' },
      { criterion: 'guard', time: 0.85, ring: 'rightGlove' },
      { criterion: 'posture', time: 1.1, line: ['pelvis', 'neck'] },
      { criterion: 'stance', time: 1.35, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
  lean_back: {
    appearance: CAST.maleLight,
    motion: LEAN_BACK,
    sideAzimuth: SIDE_AZIMUTHS.rear,
    frontAzimuth: -52,
    stillAzimuth: 76,
    peakTime: 0.46,
    pauses: [
      { criterion: 'stance', time: 0.28, line: ['leftAnkle', 'rightAnkle'] },
      { criterion: 'head_retreat', time: 0.42, trail: 'head', startTime: 0 },
      { criterion: 'posture', time: 0.46, line: ['pelvis', 'neck'] },
      { criterion: 'guard', time: 0.5, ring: 'rightGlove' },
      { criterion: 'retraction', time: 0.9, trail: 'head', startTime: 0.5 },
    ],
  },
  check_and_counter: {
    appearance: CAST.maleDark,
    motion: CHECK_AND_COUNTER,
    sideAzimuth: SIDE_AZIMUTHS.lead,
    frontAzimuth: 28,
    stillAzimuth: 50,
    peakTime: 1.23,
    pauses: [
      { criterion: 'knee_height', time: 0.4, ring: 'leftKnee' },
      { criterion: 'check_guard', time: 0.47, ring: 'leftGlove' },
      { criterion: 'timing', time: 0.82, trail: 'leftAnkle', startTime: 0.47 },
      { criterion: 'hip_turn', time: 1.2, ring: 'rightHip' },
      { criterion: 'kick_guard', time: 1.26, ring: 'leftGlove' },
      { criterion: 'stance_return', time: 2.2, line: ['leftAnkle', 'rightAnkle'] },
    ],
  },
} satisfies Record<string, Lesson>;
