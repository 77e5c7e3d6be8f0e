import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CategoryAverage, ProfileStats } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { type ColorName, sizes, spacing } from '@/theme';

/** At the default text size. With larger text the two cards stack. */
const MIN_CARD_WIDTH = 132;

export function StrengthsAndWeaknesses({ stats }: { stats: ProfileStats }) {
  if (stats.strengths.length === 0) return null;
  return (
    <View style={styles.cards}>
      <AverageList title="Strengths" color="pass" averages={stats.strengths} />
      <AverageList title="To work on" color="primaryText" averages={stats.weaknesses} />
    </View>
  );
}

interface AverageListProps {
  title: string;
  color: ColorName;
  averages: CategoryAverage[];
}

function AverageList({ title, color, averages }: AverageListProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card role="group" aria-label={title} style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <Text role="heading" variant="overline" color={color}>
        {title}
      </Text>
      {averages.map(({ category, averageScore }) => (
        <Touchable key={category} onPress={() => router.navigate(`/category/${category}`)} style={styles.row}>
          <View style={styles.average}>
            <View style={styles.labels}>
              <Text>{CRITERION_CATEGORIES[category].label}</Text>
              <Text variant="bodyStrong">{averageScore}</Text>
            </View>
            <ProgressBar fraction={averageScore / 100} color={color} height={4} />
          </View>
          <Icon icon={ChevronRight} color="textSecondary" size={16} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  card: { flexGrow: 1, gap: 0, paddingLeft: 14, paddingRight: 6, paddingBottom: 10 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 3 },
  average: { flex: 1, gap: 4 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
