import { type ComponentProps, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ProgressRing } from '@/shared/ui/ProgressRing';

const TURN_DURATION_MS = 1100;
const ARC_FRACTION = 0.28;

/** A ProgressRing for work of unknown length. */
export function SpinningRing(ringProps: Omit<ComponentProps<typeof ProgressRing>, 'fraction' | 'children'>) {
  const angle = useSharedValue(0);
  useEffect(() => {
    angle.set(withRepeat(withTiming(360, { duration: TURN_DURATION_MS, easing: Easing.linear }), -1));
  }, [angle]);
  const turnStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  return (
    <Animated.View style={turnStyle}>
      <ProgressRing fraction={ARC_FRACTION} {...ringProps} />
    </Animated.View>
  );
}
