import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';

import type { Rank } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';
import { Armband } from '@/shared/ui/Armband';
import { Badge } from '@/shared/ui/Badge';
import { ListRow } from '@/shared/ui/ListRow';

interface RankRowProps {
  rank: Rank;
  currentRank: Rank;
}

export function RankRow({ rank, currentRank }: RankRowProps) {
  return (
    <ListRow
      accessible
      role="listitem"
      title={rank.name}
      subtitle={`Level ${rank.minLevel} · ${formatNumber(rank.minXp)}\u00A0XP`}
      leading={<Armband color={rank.color} size={48} />}
      trailing={<RankStatusBadge rank={rank} currentRank={currentRank} />}
    />
  );
}

function RankStatusBadge({ rank, currentRank }: RankRowProps) {
  if (rank.id === currentRank.id) return <Badge label="Your rank" tone="highlight" />;
  if (rank.minLevel < currentRank.minLevel) return <Badge label="Earned" tone="green" icon={Check} />;
  return <Badge label="Locked" icon={Lock} />;
}
