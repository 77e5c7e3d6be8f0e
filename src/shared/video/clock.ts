import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

/** A player's position in milliseconds. It changes with every frame, so it is kept out of React state. */
export type Clock = StoreApi<number>;

/** Keeps a shared value at `selectValue(position)` without rendering. `selectValue` must be memoised. */
export function useClockValue<Value>(
  clock: Clock,
  selectValue: (timeMs: number) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selectValue(clock.getState()));
  useEffect(() => {
    sharedValue.set(selectValue(clock.getState()));
    return clock.subscribe((timeMs) => sharedValue.set(selectValue(timeMs)));
  }, [clock, selectValue, sharedValue]);
  return sharedValue;
}
