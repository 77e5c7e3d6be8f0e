import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useProfile } from '@/features/account';

import type { ScoredSubmission } from '../domain/scoredSubmission';

/** Records `level` as celebrated on this phone. Returns false when it already was. */
async function claimCelebration(userId: string, level: number): Promise<boolean> {
  const storageKey = `celebrated-level:${userId}`;
  if (Number(await AsyncStorage.getItem(storageKey)) >= level) return false;
  await AsyncStorage.setItem(storageKey, String(level));
  return true;
}

/** Opens after `delayMs`, once, for the verdict that raised the user to their current level. */
export function useLevelCelebration({ userId, result }: ScoredSubmission, delayMs: number) {
  const [isOpen, setIsOpen] = useState(false);
  const { level } = result.growth.after;
  const profileLevel = useProfile().data?.level ?? level;
  const isLatestLevelGain = level > result.growth.before.level && level >= profileLevel;

  useFocusEffect(
    useCallback(() => {
      if (!isLatestLevelGain) return;
      const timer = setTimeout(() => void claimCelebration(userId, level).then(setIsOpen), delayMs);
      return () => clearTimeout(timer);
    }, [isLatestLevelGain, userId, level, delayMs]),
  );

  return { isOpen, closeCelebration: () => setIsOpen(false) };
}
