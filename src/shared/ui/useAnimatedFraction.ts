import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

export const FILL_DURATION_MS = 700;

/** Eases from `initialFraction` to `fraction`, and on to each later value. Reduce Motion makes it jump. */
export function useAnimatedFraction(fraction: number, initialFraction = 0, delayMs = 0): SharedValue<number> {
  const animatedFraction = useSharedValue(initialFraction);
  useEffect(() => {
    const timing = withTiming(fraction, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) });
    animatedFraction.set(withDelay(delayMs, timing));
  }, [animatedFraction, fraction, delayMs]);
  return animatedFraction;
}
