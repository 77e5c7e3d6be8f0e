import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The gap under a bar at the bottom of the screen: the home indicator's area, or a margin without one. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.cardGap);
}
