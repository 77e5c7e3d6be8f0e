import type { XpCalculation } from '@/infrastructure/http/api.gen';
import { buildAnalysisResult, buildGrowth } from '@test/factories/submission';

import { formatScoreChange, formatXpCalculation, splitTip } from './wording';

function formatAward(xpAwarded: number, xp: Partial<XpCalculation>) {
  const growth = buildGrowth({ xp: { ...buildGrowth().xp, ...xp } });
  return formatXpCalculation(buildAnalysisResult({ overallScore: 80, xpAwarded, growth })).replace(
    /\s/g,
    ' ',
  );
}

test('takes the first sentence of a tip as its headline', () => {
  expect(splitTip('Keep your hand up. Touch your eyebrow. Try five.')).toEqual({
    headline: 'Keep your hand up',
    detail: 'Touch your eyebrow. Try five.',
  });
});

test('has no detail for a tip of one sentence', () => {
  expect(splitTip('Keep your hand up.')).toEqual({ headline: 'Keep your hand up', detail: '' });
});

test('leaves the factors of 1 out of the XP calculation', () => {
  expect(formatAward(80, {})).toBe('100 base × 80% score = 80 XP');
});

test('names the style in the XP calculation', () => {
  expect(formatAward(120, { styleWeight: 1.5 })).toBe('100 base × 80% score × 1.5 Muay Tae = 120 XP');
});

test('gives the reason for reduced XP', () => {
  expect(formatAward(20, { kind: 'repeat_pass', multiplier: 0.25 })).toBe(
    '100 base × 80% score × 25% repeat pass = 20 XP',
  );
});

test.each([
  [6, '6 up on last time'],
  [-4, '4 down on last time'],
  [0, 'Same as last time'],
])('words a score change of %d', (change, expectedText) => {
  expect(formatScoreChange(change)).toBe(expectedText);
});
