import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_800ExtraBold } from '@expo-google-fonts/roboto/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Roboto_400Regular, Roboto_500Medium, Roboto_600SemiBold, Roboto_800ExtraBold };

function defineFont(fontFamily: keyof typeof fontAssets, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  countdown: { ...defineFont('Roboto_800ExtraBold', 190, 210), letterSpacing: -6 },
  timer: { ...defineFont('Roboto_800ExtraBold', 96, 108), fontVariant: ['tabular-nums'] },
  hero: { ...defineFont('Roboto_800ExtraBold', 44, 50), letterSpacing: -1 },
  scoreLarge: { ...defineFont('Roboto_800ExtraBold', 36, 40), fontVariant: ['tabular-nums'] },
  display: { ...defineFont('Roboto_800ExtraBold', 28, 34), letterSpacing: -0.4 },
  headline: defineFont('Roboto_800ExtraBold', 21, 27),
  header: defineFont('Roboto_500Medium', 20, 28),
  score: { ...defineFont('Roboto_800ExtraBold', 20, 26), fontVariant: ['tabular-nums'] },
  section: defineFont('Roboto_800ExtraBold', 18, 26),
  title: defineFont('Roboto_600SemiBold', 17, 24),
  action: defineFont('Roboto_500Medium', 16, 22),
  bodyStrong: defineFont('Roboto_600SemiBold', 15, 20),
  body: defineFont('Roboto_400Regular', 15, 20),
  smallStrong: defineFont('Roboto_600SemiBold', 13, 18),
  small: defineFont('Roboto_400Regular', 13, 18),
  badge: defineFont('Roboto_600SemiBold', 12, 16),
  overline: { ...defineFont('Roboto_800ExtraBold', 11, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
