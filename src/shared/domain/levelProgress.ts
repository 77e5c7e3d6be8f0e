import type { LevelProgress } from '@/infrastructure/http/api.gen';

/** The part of the current level's XP that is earned, from 0 to 1. */
export function calculateLevelFraction({ totalXp, levelStartXp, nextLevelXp }: LevelProgress): number {
  return (totalXp - levelStartXp) / (nextLevelXp - levelStartXp);
}
