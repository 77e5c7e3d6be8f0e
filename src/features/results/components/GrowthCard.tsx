import { StyleSheet, View } from 'react-native';

import type { AnalysisResult, CategoryChange } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES, LESSON_CATEGORY_LABELS } from '@/shared/domain/categories';
import { formatChange, formatNumber } from '@/shared/domain/formatNumber';
import { Badge } from '@/shared/ui/Badge';
import { ListCard } from '@/shared/ui/ListCard';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

import { LevelRow, MilestoneRow, UnlockedLessonRow } from './RewardRows';
import { XpGainBar } from './XpGainBar';
import { formatXpCalculation } from '../domain/wording';

interface GrowthCardProps {
  title: string;
  result: AnalysisResult;
  barDelayMs?: number;
}

/** What the verdict changed in the profile, as it stood when the result was written. */
export function GrowthCard({ title, result, barDelayMs }: GrowthCardProps) {
  const { growth } = result;
  const { before, after, weapon, categoryChanges } = growth;
  const isFirstPass = growth.xp.kind === 'first_pass';
  return (
    <ListCard>
      <View style={styles.summary}>
        <SectionHeader
          title={title}
          variant="title"
          trailing={
            <Text variant="small" color="textSecondary">
              Level {after.level} · {formatNumber(after.totalXp)} / {formatNumber(after.nextLevelXp)} XP
            </Text>
          }
        />
        <XpGainBar growth={growth} delayMs={barDelayMs} />
        <Text variant="small" color="textSecondary">
          {formatXpCalculation(result)}
        </Text>
        {(isFirstPass || categoryChanges.length > 0) && (
          <View style={styles.badges}>
            {isFirstPass && (
              <Badge
                tone="gold"
                label={`${LESSON_CATEGORY_LABELS[weapon.category]} ${weapon.passedCount} of ${weapon.lessonCount}`}
              />
            )}
            {categoryChanges.map((change) => (
              <CategoryBadge key={change.category} {...change} />
            ))}
          </View>
        )}
      </View>
      {after.level > before.level && <LevelRow level={after.level} newRank={growth.newRank} />}
      {growth.unlockedLessons.map((lesson) => (
        <UnlockedLessonRow key={lesson.id} {...lesson} />
      ))}
      {growth.milestones.map((milestone) => (
        <MilestoneRow key={milestone.id} {...milestone} />
      ))}
    </ListCard>
  );
}

/** The change of a category's average, or its first value. */
function CategoryBadge({ category, before, after }: CategoryChange) {
  const { label } = CRITERION_CATEGORIES[category];
  if (before === null) return <Badge label={`${label} ${after}`} />;
  return <Badge label={`${label} ${formatChange(after - before)}`} tone={after > before ? 'green' : 'red'} />;
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingTop: 14, paddingBottom: spacing.cardPadding },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
