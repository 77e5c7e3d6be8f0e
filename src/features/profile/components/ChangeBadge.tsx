import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { formatChange } from '@/shared/domain/formatNumber';
import { Badge } from '@/shared/ui/Badge';

/** For example "+12 in 4 weeks", where `suffix` is "in 4 weeks". */
export function ChangeBadge({ change, suffix }: { change: number; suffix: string }) {
  if (change === 0) return <Badge label={`No change ${suffix}`} />;
  return (
    <Badge
      label={`${formatChange(change)} ${suffix}`}
      tone={change > 0 ? 'green' : 'red'}
      icon={change > 0 ? TrendingUp : TrendingDown}
    />
  );
}
