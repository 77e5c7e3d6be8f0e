import { useState } from 'react';

import type { CriterionCategory, ProfileStats, Trend } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { Chip } from '@/shared/ui/Chip';
import { ChipScroller } from '@/shared/ui/ChipScroller';
import { spacing } from '@/theme';

import { TrendCard } from './TrendCard';

function selectCategoryWithMostPoints(trends: Trend[]): CriterionCategory {
  const [longestTrend] = [...trends].sort((first, second) => second.points.length - first.points.length);
  return longestTrend?.category ?? 'stance';
}

/** The trend card with a choice of category. */
export function CategoryTrendsCard({ stats }: { stats: ProfileStats }) {
  const [selectedCategory, setSelectedCategory] = useState(() => selectCategoryWithMostPoints(stats.trends));
  return (
    <TrendCard trends={stats.trends} category={selectedCategory}>
      <ChipScroller label="Category" inset={spacing.cardPadding}>
        {stats.categories.map(({ category }) => (
          <Chip
            key={category}
            label={CRITERION_CATEGORIES[category].label}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipScroller>
    </TrendCard>
  );
}
