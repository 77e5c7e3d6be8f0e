import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatShortDate } from '@/features/submissions';
import type { TrendPoint } from '@/infrastructure/http/api.gen';
import { Text } from '@/shared/ui/Text';

import { TextLink } from './TextLink';
import { TrendPlot } from './TrendPlot';
import { TrendSelection } from './TrendSelection';
import { useCardContentWidth } from './useCardContentWidth';
import { calculateTrendLayout, CHART_PADDING, findNearestPointIndex } from '../domain/trendLayout';

/** A tap or a sideways drag selects a point, and a tap on the selected point opens its submission. */
export function TrendChart({ points }: { points: TrendPoint[] }) {
  const width = useCardContentWidth();
  const layout = calculateTrendLayout(points, width);
  const [selectedSubmissionId, setSelectedSubmissionId] = useState<string>();

  const [firstPoint] = layout.points;
  const lastPoint = layout.points.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const selectedPoint =
    layout.points.find((point) => point.submissionId === selectedSubmissionId) ?? lastPoint;
  const openSelectedSubmission = () => router.navigate(`/submission/${selectedPoint.submissionId}`);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => setSelectedSubmissionId(points[findNearestPointIndex(layout, x)]?.submissionId));

  return (
    <>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.chart}>
          <View aria-hidden>
            <TrendPlot points={points} minScore={layout.minScore} width={width} />
            {points.length > 1 && (
              <View style={styles.dates}>
                {[firstPoint, lastPoint].map((point) => (
                  <Text
                    key={point.submissionId}
                    variant="small"
                    color="textSecondary"
                    maxFontSizeMultiplier={1.15}
                  >
                    {formatShortDate(point.time)}
                  </Text>
                ))}
              </View>
            )}
          </View>
          <View role="group" aria-label="Scores, oldest first" style={styles.columns}>
            {layout.points.map((point) => (
              <Pressable
                key={point.submissionId}
                role="button"
                aria-label={`Score ${point.score}, ${formatShortDate(point.time)}`}
                onPress={
                  point === selectedPoint
                    ? openSelectedSubmission
                    : () => setSelectedSubmissionId(point.submissionId)
                }
                style={styles.column}
              />
            ))}
          </View>
          <TrendSelection point={selectedPoint} chartWidth={width} onPress={openSelectedSubmission} />
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <Text variant="small" color="textSecondary" style={styles.column}>
          {describeSelection(selectedPoint, points.length)}
        </Text>
        <TextLink label="Open clip" onPress={openSelectedSubmission} />
      </View>
    </>
  );
}

function describeSelection({ resultCount }: TrendPoint, pointCount: number): string {
  if (pointCount === 1) return 'One more clip starts your trend.';
  return resultCount > 1 ? `Average of ${resultCount} clips.` : 'Touch any point.';
}

const styles = StyleSheet.create({
  chart: { marginTop: -6 },
  dates: {
    position: 'absolute',
    left: CHART_PADDING.left,
    right: CHART_PADDING.right,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  columns: { position: 'absolute', ...CHART_PADDING, bottom: 0, flexDirection: 'row' },
  column: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
