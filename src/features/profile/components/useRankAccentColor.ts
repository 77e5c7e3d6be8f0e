import type { Rank } from '@/infrastructure/http/api.gen';
import { useColors } from '@/theme';

/** The colour of a rank's light and trim on a dark surface. Black would not show there, so it takes gold. */
export function useRankAccentColor(rank: Rank): string {
  const colors = useColors();
  return rank.id === 'black' ? colors.gold : rank.color;
}
