import CirclePlay from 'lucide-react-native/icons/circle-play';

import type { Criterion } from '@/infrastructure/http/api.gen';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { Icon } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';

interface CriterionListProps {
  criteria: Criterion[];
  onCriterionPress: (criterionId: string) => void;
}

export function CriterionList({ criteria, onCriterionPress }: CriterionListProps) {
  return (
    <ListCard>
      {criteria.map((criterion) => (
        <ListRow
          key={criterion.id}
          title={criterion.title}
          subtitle={criterion.description}
          accessibilityHint="Shows this moment in the video"
          leading={<IconTile icon={CRITERION_CATEGORIES[criterion.category].icon} />}
          trailing={<Icon icon={CirclePlay} color="textSecondary" />}
          hasChevron={false}
          onPress={() => onCriterionPress(criterion.id)}
        />
      ))}
    </ListCard>
  );
}
