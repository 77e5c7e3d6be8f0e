import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '@/theme';

import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** The heights of the blocks above the rows. */
  blockHeights?: number[];
  rowCount?: number;
}

/** The pulsing outline of content that is loading. */
export function Skeleton({ blockHeights = [], rowCount = 4 }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, pulseStyle]}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {rowCount > 0 && (
        <ListCard>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.thumbnail} />
              <View style={styles.lines}>
                <View style={[styles.line, { width: '65%' }]} />
                <View style={[styles.line, { width: '40%' }]} />
              </View>
            </View>
          ))}
        </ListCard>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: spacing.cardGap },
  block: { borderRadius: radii.card, backgroundColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input, backgroundColor: colors.divider },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.divider },
}));
