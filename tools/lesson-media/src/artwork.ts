/** The fighter, pose and camera of each style image and app illustration. Women and men appear equally often. */
import { LESSONS } from './lessons';
import { CAST, getPeakPose } from './lessons/lesson';
import { ARMS_RAISED, GLOVES_ON_HIPS, GLOVE_TO_HEAD, SHRUG } from './motions/gestures';
import { STANCE } from './motions/stance';
import type { Still } from './output/stills';

/** Keyed by style id. The app also draws these on its dark red header, so none wears red shorts. */
export const STYLE_ARTWORK: Record<string, Still> = {
  muay_mat: {
    appearance: { physique: 'maleLight', kit: 'blueAndWhite' },
    pose: getPeakPose(LESSONS.lead_hook),
    azimuth: -28,
  },
  muay_tae: {
    appearance: { physique: 'maleTan', kit: 'amber' },
    pose: getPeakPose(LESSONS.rear_body_kick),
    azimuth: 48,
  },
  muay_khao: {
    appearance: { physique: 'maleDark', kit: 'whiteAndGold' },
    pose: getPeakPose(LESSONS.straight_knee),
    azimuth: -58,
  },
  muay_sok: {
    appearance: { physique: 'femaleBrown', kit: 'amber' },
    pose: getPeakPose(LESSONS.upward_elbow),
    azimuth: -54,
  },
  muay_femur: {
    appearance: { physique: 'femaleTan', kit: 'blueAndWhite' },
    pose: getPeakPose(LESSONS.lead_teep),
    azimuth: 58,
  },
  muay_bouk: {
    appearance: { physique: 'femaleDark', kit: 'teal' },
    pose: getPeakPose(LESSONS.jab),
    azimuth: -46,
  },
  muay_lak: {
    appearance: { physique: 'femaleLight', kit: 'blackAndGold' },
    pose: getPeakPose(LESSONS.lead_check),
    azimuth: -16,
  },
  muay_kiao: {
    appearance: { physique: 'maleBrown', kit: 'emerald' },
    pose: getPeakPose(LESSONS.lean_back),
    azimuth: 76,
  },
};

/** Keyed by file name in assets/images. */
export const ILLUSTRATIONS: Record<string, Still> = {
  'sign-in-hero': {
    appearance: { physique: 'maleDark', kit: 'blackAndGold' },
    pose: getPeakPose(LESSONS.straight_knee),
    azimuth: -58,
    cutoutHeight: 1000,
  },
  'sign-up-hero': {
    appearance: { physique: 'femaleTan', kit: 'blackAndGold' },
    pose: getPeakPose(LESSONS.head_kick),
    azimuth: 42,
    cutoutHeight: 1000,
  },
  'illustration-empty': { appearance: CAST.femaleLight, pose: getPeakPose(LESSONS.jab), azimuth: -42 },
  'illustration-error': { appearance: CAST.maleTan, pose: GLOVE_TO_HEAD, azimuth: -12 },
  'illustration-offline': { appearance: CAST.maleDark, pose: GLOVES_ON_HIPS, azimuth: -14 },
  'illustration-framing': { appearance: CAST.maleTan, pose: STANCE, azimuth: -78 },
  'illustration-no-match': { appearance: CAST.femaleDark, pose: SHRUG, azimuth: -10 },
  'illustration-celebration': {
    appearance: { physique: 'femaleBrown', kit: 'crimsonAndGold', hasHeadband: true },
    pose: ARMS_RAISED,
    azimuth: -14,
  },
};
