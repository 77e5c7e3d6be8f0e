import { FILL_DURATION_MS } from '@/shared/ui/useAnimatedFraction';

/** Result reveals itself in this order: the score counts up, the rows follow, the XP bar fills, a level opens. */
export const FIRST_ROW_DELAY_MS = 350;
export const ROW_INTERVAL_MS = 90;
export const XP_BAR_DELAY_MS = 1000;
export const CELEBRATION_DELAY_MS = XP_BAR_DELAY_MS + FILL_DURATION_MS + 300;
