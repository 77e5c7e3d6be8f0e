import type { Rank } from '@/infrastructure/http/api.gen';
import { useColors } from '@/theme';

/** A rank's colours on a dark surface. Black would not show there, so it takes red and gold. */
export function useRankColors(rank: Rank): { glowColor: string; accentColor: string } {
  const colors = useColors();
  if (rank.id === 'black') return { glowColor: colors.primary, accentColor: colors.gold };
  return { glowColor: rank.color, accentColor: rank.color };
}
