import { useState } from 'react';

import type { ProfileStats } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { Chip } from '@/shared/ui/Chip';
import { ChipScroller } from '@/shared/ui/ChipScroller';
import { spacing } from '@/theme';

import { TrendCard } from './TrendCard';

/** The trend card with a choice of category. It starts on the first one that has a score. */
export function CategoryTrendsCard({ stats }: { stats: ProfileStats }) {
  const [selectedCategory, setSelectedCategory] = useState(
    stats.categories.find(({ averageScore }) => averageScore !== null)?.category ?? 'stance',
  );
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
