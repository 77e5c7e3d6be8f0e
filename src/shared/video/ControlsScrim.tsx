import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/theme';

/** Darkens the bottom of the parent view, so that white controls stay legible over bright footage. */
export function ControlsScrim() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.videoBackdrop} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.videoBackdrop} stopOpacity={0.65} />
            <Stop offset={1} stopColor={colors.videoBackdrop} stopOpacity={0.9} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 60 },
});
