import type { AnalysisResult, XpAwardKind } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';

const MULTIPLIER_REASONS: Record<XpAwardKind, string> = {
  first_pass: 'first pass',
  repeat_pass: 'repeat pass',
  fail: 'for trying',
};

/** A tip's first sentence is its headline, and the rest says how to practise. */
export function splitTip(tip: string): { headline: string; detail: string } {
  const [headline = '', ...laterSentences] = tip.split('. ');
  return { headline: headline.replace(/\.$/, ''), detail: laterSentences.join('. ') };
}

/** No-break spaces keep the total on one line. */
function formatTotal(xp: number): string {
  return `=\u00A0${formatNumber(xp)}\u00A0XP`;
}

/** "120 base × 86% score × 1.5 Muay Tae = 155 XP". Factors of 1 are left out. */
export function formatXpCalculation({ overallScore, xpAwarded, growth }: AnalysisResult): string {
  const { kind, baseXp, styleName, styleWeight, multiplier } = growth.xp;
  const factors = [`${formatNumber(baseXp)} base`, `${overallScore}% score`];
  if (styleWeight !== 1) factors.push(`${styleWeight} ${styleName}`);
  if (multiplier !== 1) factors.push(`${Math.round(multiplier * 100)}% ${MULTIPLIER_REASONS[kind]}`);
  return `${factors.join(' × ')} ${formatTotal(xpAwarded)}`;
}

export function formatScoreChange(change: number): string {
  if (change === 0) return 'Same as last time';
  return `${Math.abs(change)} ${change > 0 ? 'up' : 'down'} on last time`;
}
