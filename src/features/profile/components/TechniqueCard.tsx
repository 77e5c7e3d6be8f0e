import { router } from 'expo-router';
import { View } from 'react-native';

import type { CategoryProgress } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { formatChange } from '@/shared/domain/formatNumber';
import { Card } from '@/shared/ui/Card';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii, sizes } from '@/theme';

import { RadarChart } from './RadarChart';
import { useCardContentWidth } from './useCardContentWidth';
import { calculateChangeSinceStart } from '../domain/categoryProgress';
import { calculateAxisPoint, type Point } from '../domain/radarGeometry';

const MAX_RADIUS = 116;
/** The distance from the end of an axis to the centre of its label. */
const LABEL_DISTANCE = { x: 42, y: 26 };
const MAX_LABEL_SCALE = 1.15;

export function TechniqueCard({ categories }: { categories: CategoryProgress[] }) {
  const styles = useStyles();
  const radius = Math.min(MAX_RADIUS, useCardContentWidth() / 2 - 50);
  const hasStartingScore = categories.some(({ startingScore }) => startingScore !== null);
  const hasUnscoredCategory = categories.some(({ averageScore }) => averageScore === null);

  return (
    <Card>
      <SectionHeader title="Technique" variant="title" trailing={hasStartingScore && <Legend />} />
      <View style={[styles.chart, { height: 2 * (radius + LABEL_DISTANCE.y) + sizes.touchTarget }]}>
        <RadarChart
          scores={categories.map(({ averageScore }) => averageScore)}
          startingScores={categories.map(({ startingScore }) => startingScore)}
          radius={radius}
        />
        {categories.map((progress, axisIndex) => (
          <AxisLabel
            key={progress.category}
            progress={progress}
            center={{
              x: calculateAxisPoint(axisIndex, radius + LABEL_DISTANCE.x).x,
              y: calculateAxisPoint(axisIndex, radius + LABEL_DISTANCE.y).y,
            }}
          />
        ))}
      </View>
      {hasUnscoredCategory && (
        <Text variant="small" color="textSecondary" align="center">
          Tap a blank score to find a lesson that trains it.
        </Text>
      )}
    </Card>
  );
}

function describeProgress({ category, averageScore, startingScore }: CategoryProgress): string {
  const { label } = CRITERION_CATEGORIES[category];
  if (averageScore === null) return `${label}: no recent score`;
  if (startingScore === null) return `${label}: ${averageScore} now`;
  return `${label}: ${averageScore} now, ${startingScore} when you started`;
}

function AxisLabel({ progress, center }: { progress: CategoryProgress; center: Point }) {
  const styles = useStyles();
  const change = calculateChangeSinceStart(progress) ?? 0;
  return (
    <Touchable
      aria-label={describeProgress(progress)}
      onPress={() => router.navigate(`/category/${progress.category}`)}
      style={[styles.label, { transform: [{ translateX: center.x }, { translateY: center.y }] }]}
    >
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {CRITERION_CATEGORIES[progress.category].label}
      </Text>
      <View style={styles.row}>
        <Text variant="section" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.score}>
          {progress.averageScore ?? '–'}
        </Text>
        {change !== 0 && (
          <Text variant="badge" color={change > 0 ? 'pass' : 'fail'} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {formatChange(change)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function Legend() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.solidLine} />
      <Text
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.legendGap}
      >
        Now
      </Text>
      <View style={styles.dash} />
      <View style={styles.dash} />
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        When you started
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { alignItems: 'center', justifyContent: 'center', marginVertical: -6 },
  label: {
    position: 'absolute',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  score: { marginVertical: -3 },
  solidLine: { width: 12, height: 3, borderRadius: radii.pill, backgroundColor: colors.primaryText },
  dash: { width: 4, height: 2, backgroundColor: colors.textSecondary },
  legendGap: { marginRight: 5 },
}));
