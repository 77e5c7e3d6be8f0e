import { type ColorName, darkColors, lightColors } from '@/theme/colors';

import { TONES } from './tones';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ['text', 'textSecondary', 'primaryText', 'pass', 'fail', 'goldText'] as const;
const darkSurfaces = ['primary', 'header', 'passBanner', 'failBanner', 'videoBackdrop'] as const;
const pairs: { foreground: ColorName; background: ColorName }[] = [
  ...[TONES.neutral, TONES.green, TONES.red, TONES.gold, TONES.highlight],
  ...textColors.map((foreground) => ({ foreground, background: 'card' as const })),
  ...textColors.map((foreground) => ({ foreground, background: 'canvas' as const })),
  ...darkSurfaces.map((background) => ({ foreground: 'onDark' as const, background })),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_, colors) => {
  test.each(pairs)('$foreground on $background meets WCAG AA', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
