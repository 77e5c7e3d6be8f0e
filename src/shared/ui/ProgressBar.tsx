import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type ColorName, radii, useColors } from '@/theme';

import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  initialFraction?: number;
  delayMs?: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** Screen readers skip the bar, so the text beside it must state its value. */
export function ProgressBar({
  fraction,
  initialFraction,
  delayMs,
  color = 'gold',
  trackColor = 'fill',
  height = 8,
}: ProgressBarProps) {
  const colors = useColors();
  const animatedFraction = useAnimatedFraction(fraction, initialFraction, delayMs);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
