import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

const CARD_BORDER_WIDTH = 1;

/** The width inside a full-width Card. Unlike a measured width, it is known in the first render. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (spacing.pageInset + CARD_BORDER_WIDTH + spacing.cardPadding);
}
