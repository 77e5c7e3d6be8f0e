import { router } from 'expo-router';

import type { CriterionAverage } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { IconTile } from '@/shared/ui/IconTile';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

/** Criteria with their recent averages. Each row opens its lesson. */
export function CriterionAverageList({ criteria }: { criteria: CriterionAverage[] }) {
  return (
    <ListCard>
      {criteria.map(({ criterionId, title, category, lessonId, lessonTitle, averageScore }) => (
        <ListRow
          key={criterionId}
          title={title}
          subtitle={`${CRITERION_CATEGORIES[category].label} · ${lessonTitle}`}
          leading={<IconTile icon={CRITERION_CATEGORIES[category].icon} />}
          trailing={<Text variant="score">{averageScore}</Text>}
          onPress={() => router.navigate(`/lesson/${lessonId}`)}
        />
      ))}
    </ListCard>
  );
}
