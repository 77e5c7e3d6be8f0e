import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { PoseFrame } from '@/infrastructure/http/api.gen';
import { type Clock, useClockValue } from '@/shared/video/clock';
import { useColors } from '@/theme';

import type { PictureRect } from '../domain/crop';
import { buildSkeletonPaths, type SkeletonPaths } from '../domain/skeleton';
import { getLandmarks } from '../domain/timeline';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SkeletonOverlayProps {
  clock: Clock;
  frames: PoseFrame[];
  picture: PictureRect;
  lineWidth: number;
}

/** The tracked body in the frame at the clock's position. A shared value drives it, so no frame renders it. */
export function SkeletonOverlay({ clock, frames, picture, lineWidth }: SkeletonOverlayProps) {
  const colors = useColors();
  const buildPaths = useCallback(
    (timeMs: number) => buildSkeletonPaths(getLandmarks(frames, timeMs), picture),
    [frames, picture],
  );
  const paths = useClockValue(clock, buildPaths);
  return (
    <View testID="skeleton" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Stroke
          paths={paths}
          name="hiddenBones"
          stroke={colors.onDark}
          strokeOpacity={0.35}
          strokeWidth={lineWidth}
        />
        <Stroke
          paths={paths}
          name="bones"
          stroke={colors.scrim}
          strokeOpacity={0.6}
          strokeWidth={lineWidth * 1.8}
        />
        <Stroke paths={paths} name="bones" stroke={colors.onDark} strokeWidth={lineWidth} />
        <Stroke paths={paths} name="joints" stroke={colors.onDark} strokeWidth={lineWidth * 3.6} />
        <Stroke paths={paths} name="joints" stroke={colors.passOnDark} strokeWidth={lineWidth * 2.6} />
      </Svg>
    </View>
  );
}

interface StrokeProps extends Pick<PathProps, 'stroke' | 'strokeOpacity' | 'strokeWidth'> {
  paths: SharedValue<SkeletonPaths>;
  name: keyof SkeletonPaths;
}

function Stroke({ paths, name, ...strokeProps }: StrokeProps) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" strokeLinecap="round" {...strokeProps} />;
}
