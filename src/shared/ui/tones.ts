import type { ColorName } from '@/theme';

/** Pairs of a foreground and a background colour with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'onFill', background: 'fill' },
  green: { foreground: 'pass', background: 'passFill' },
  red: { foreground: 'fail', background: 'failFill' },
  gold: { foreground: 'goldText', background: 'goldFill' },
  highlight: { foreground: 'onGold', background: 'gold' },
  onDark: { foreground: 'onDark', background: 'onDarkFill' },
  onVideo: { foreground: 'onDark', background: 'scrim' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
