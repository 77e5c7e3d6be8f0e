import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

interface SpotlightProps extends ViewProps {
  /** Defaults to the video backdrop. */
  backgroundColor?: string;
  /** The centre of the light, as a percentage of the width. */
  centerX?: `${number}%`;
}

/** The studio backdrop of a fighter cut-out: a dark surface that is lit in the middle. */
export function Spotlight({
  backgroundColor,
  centerX = '50%',
  style,
  children,
  ...viewProps
}: SpotlightProps) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View
      style={[styles.surface, { backgroundColor: backgroundColor ?? colors.videoBackdrop }, style]}
      {...viewProps}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId} cx={centerX} cy="48%" r="62%">
              <Stop offset={0} stopColor={colors.onDark} stopOpacity={0.2} />
              <Stop offset={1} stopColor={colors.onDark} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
});
