import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatShortDate } from '@/features/submissions';
import type { TrendPoint } from '@/infrastructure/http/api.gen';
import { Text } from '@/shared/ui/Text';

import { TextLink } from './TextLink';
import { TrendPlot } from './TrendPlot';
import { TrendSelection } from './TrendSelection';
import { useCardContentWidth } from './useCardContentWidth';
import { calculateTrendLayout, CHART_PADDING, findNearestPointIndex } from '../domain/trendLayout';

const MIN_DRAG_DISTANCE = 10;
/** A finger that rests on a point still taps it. */
const MAX_TAP_DURATION_MS = 5000;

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
  const selectPoint = (index: number) => setSelectedSubmissionId(points[index]?.submissionId);

  function selectOrOpenPoint(index: number) {
    if (layout.points[index] === selectedPoint) openSelectedSubmission();
    else selectPoint(index);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .failOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onUpdate(({ x }) => selectPoint(findNearestPointIndex(layout, x)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_DRAG_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x }) => selectOrOpenPoint(findNearestPointIndex(layout, x)));

  return (
    <>
      <View style={styles.chart}>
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
        <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
          <View role="group" aria-label="Scores, oldest first" collapsable={false} style={styles.columns}>
            {points.map((point, index) => (
              <View
                key={point.submissionId}
                accessible
                role="button"
                aria-label={`Score ${point.score}, ${formatShortDate(point.time)}`}
                accessibilityActions={[{ name: 'activate' }]}
                onAccessibilityAction={() => selectOrOpenPoint(index)}
                style={styles.column}
              />
            ))}
          </View>
        </GestureDetector>
        <TrendSelection point={selectedPoint} chartWidth={width} onPress={openSelectedSubmission} />
      </View>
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
  columns: {
    position: 'absolute',
    top: CHART_PADDING.top,
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    paddingLeft: CHART_PADDING.left,
    paddingRight: CHART_PADDING.right,
  },
  column: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
