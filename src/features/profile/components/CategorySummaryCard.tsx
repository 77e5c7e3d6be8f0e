import { StyleSheet, View } from 'react-native';

import type { CategoryAverage, CriterionCategory, ProfileStats } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';
import type { ColorName } from '@/theme';

import { ChangeBadge } from './ChangeBadge';
import { calculateChangeSinceStart, CATEGORY_DESCRIPTIONS } from '../domain/categoryProgress';

interface CategorySummaryCardProps {
  stats: ProfileStats;
  category: CriterionCategory;
}

function describeRanking(
  stats: ProfileStats,
  category: CriterionCategory,
): { label: string; color: ColorName } {
  const isCategory = (average: CategoryAverage) => average.category === category;
  if (stats.strengths.some(isCategory)) return { label: 'A strength', color: 'pass' };
  if (stats.weaknesses.some(isCategory)) return { label: 'To work on', color: 'primaryText' };
  return { label: 'Recent average', color: 'textSecondary' };
}

export function CategorySummaryCard({ stats, category }: CategorySummaryCardProps) {
  const progress = stats.categories.find((candidate) => candidate.category === category);
  if (!progress) return null;
  const { averageScore } = progress;
  const change = calculateChangeSinceStart(progress);
  const ranking = describeRanking(stats, category);

  return (
    <Card accessible style={styles.card}>
      <ProgressRing
        fraction={(averageScore ?? 0) / 100}
        size={84}
        strokeWidth={8}
        color={ranking.color}
        trackColor="fill"
      >
        {averageScore === null ? (
          <Icon icon={CRITERION_CATEGORIES[category].icon} color="textSecondary" size={30} />
        ) : (
          <Text variant="display">{averageScore}</Text>
        )}
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="overline" color={ranking.color}>
          {averageScore === null ? 'No recent score' : ranking.label}
        </Text>
        <Text>{CATEGORY_DESCRIPTIONS[category]}</Text>
        {change !== null && <ChangeBadge change={change} suffix="since starting" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1, alignItems: 'flex-start', gap: 5 },
});
