import type { CategoryProgress, CriterionCategory } from '@/infrastructure/http/api.gen';

export const CATEGORY_DESCRIPTIONS: Record<CriterionCategory, string> = {
  stance: 'Where your feet are, and how ready they leave you.',
  guard: 'How well your hands cover you while you move.',
  rotation: 'How far your hips and shoulders turn into a strike.',
  balance: 'How steady you stay over your feet.',
  extension: 'How long and how high your technique reaches.',
  recovery: 'How quickly you get back to your stance.',
};

/** Returns the change since the first results, or null while there is nothing to compare. */
export function calculateChangeSinceStart({ averageScore, startingScore }: CategoryProgress): number | null {
  return averageScore === null || startingScore === null ? null : averageScore - startingScore;
}
