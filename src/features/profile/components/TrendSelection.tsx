import { View } from 'react-native';

import { formatShortDate } from '@/features/submissions';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii } from '@/theme';

import { CHART_PADDING, type PlottedPoint } from '../domain/trendLayout';

const MARKER_SIZE = 14;

interface TrendSelectionProps {
  point: PlottedPoint;
  chartWidth: number;
  onPress: () => void;
}

/** The marker of the selected point, with its score and date above the plot. */
export function TrendSelection({ point, chartWidth, onPress }: TrendSelectionProps) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.line, { left: point.x - 0.5 }]} />
      <View style={[styles.marker, { left: point.x - MARKER_SIZE / 2, top: point.y - MARKER_SIZE / 2 }]} />
      {/* The spacers keep the label above the point and inside the chart, whatever its width. */}
      <View aria-hidden style={styles.labelRow}>
        <View style={{ flex: point.x - CHART_PADDING.left }} />
        <Touchable onPress={onPress} style={styles.touchTarget}>
          <View style={styles.label}>
            <Text variant="smallStrong" color="canvas" maxFontSizeMultiplier={1.3}>
              {point.score} · {formatShortDate(point.time)}
            </Text>
          </View>
        </Touchable>
        <View style={{ flex: chartWidth - CHART_PADDING.right - point.x }} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: CHART_PADDING.top / 2,
    bottom: CHART_PADDING.bottom,
    width: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primaryText,
    pointerEvents: 'none',
  },
  labelRow: {
    position: 'absolute',
    top: 0,
    left: CHART_PADDING.left - radii.input,
    right: CHART_PADDING.right - radii.input,
    flexDirection: 'row',
  },
  touchTarget: { height: CHART_PADDING.top, justifyContent: 'center' },
  label: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
}));
