import Animated, { FadeInDown } from 'react-native-reanimated';

import type { CriterionResult } from '@/infrastructure/http/api.gen';
import { ListCard } from '@/shared/ui/ListCard';

import { CriterionRow, EstimatedCriterionRow } from './CriterionRow';
import { FIRST_ROW_DELAY_MS, ROW_INTERVAL_MS } from './revealTimes';

interface CriterionListProps {
  criteria: CriterionResult[];
  /** Brings the rows in one after another. */
  isStaggered?: boolean;
  onSelect: (criterionId: string) => void;
}

/** The breakdown of a verdict, with the failed criteria first. */
export function CriterionList({ criteria, isStaggered = false, onSelect }: CriterionListProps) {
  const sortedCriteria = [
    ...criteria.filter(({ passed }) => !passed),
    ...criteria.filter(({ passed }) => passed),
  ];
  return (
    <ListCard role="list" aria-label="Criteria">
      {sortedCriteria.map((criterion, index) => {
        const delayMs = isStaggered ? FIRST_ROW_DELAY_MS + index * ROW_INTERVAL_MS : 0;
        return (
          <Animated.View
            key={criterion.criterionId}
            role="listitem"
            entering={isStaggered ? FadeInDown.delay(delayMs) : undefined}
          >
            {criterion.isEstimated ? (
              <EstimatedCriterionRow criterion={criterion} />
            ) : (
              <CriterionRow
                criterion={criterion}
                barDelayMs={delayMs}
                onPress={() => onSelect(criterion.criterionId)}
              />
            )}
          </Animated.View>
        );
      })}
    </ListCard>
  );
}
