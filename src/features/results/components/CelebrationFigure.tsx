import { Image } from 'expo-image';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useColors } from '@/theme';
import celebration from '@assets/images/illustration-celebration.webp';

const RAY_COUNT = 14;
const RAY_LENGTH = 100;
const RAYS_SIZE_RATIO = 1.9;
const ROTATION_DURATION_MS = 60_000;

function formatRayCorner(rayPosition: number): string {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return `${(RAY_LENGTH * Math.cos(angle)).toFixed(1)},${(RAY_LENGTH * Math.sin(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0,0L${formatRayCorner(index)}L${formatRayCorner(index + 0.5)}Z`,
).join('');

/** A celebrating fighter who springs up in front of slowly turning gold rays. */
export function CelebrationFigure({ size }: { size: number }) {
  const colors = useColors();
  const gradientId = useId();
  const raysSize = size * RAYS_SIZE_RATIO;
  const scale = useSharedValue(0.4);
  const rotationDegrees = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.6 }));
    rotationDegrees.set(
      withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [scale, rotationDegrees]);
  const raysStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDegrees.get()}deg` }] }));
  const figureStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={[styles.rays, raysStyle]}>
        <Svg width={raysSize} height={raysSize} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id={gradientId} cx={0} cy={0} r={RAY_LENGTH} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.gold} stopOpacity={0.7} />
              <Stop offset={0.5} stopColor={colors.gold} stopOpacity={0.16} />
              <Stop offset={0.9} stopColor={colors.gold} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
      <Animated.View style={figureStyle}>
        <Image source={celebration} contentFit="contain" style={{ width: size, height: size }} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  rays: { position: 'absolute' },
});
