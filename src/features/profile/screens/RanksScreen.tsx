import { useProfile } from '@/features/account';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { ListCard } from '@/shared/ui/ListCard';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { RankBanner } from '../components/RankBanner';
import { RankRow } from '../components/RankRow';
import { useProfileStats } from '../queries/useStats';

export function RanksScreen() {
  const profile = useProfile().data;
  const statsQuery = useProfileStats();
  if (!profile) return null;

  return (
    <StackScreenLayout title="Armband ranks">
      <QueryContent query={statsQuery} skeleton={<Skeleton blockHeights={[290]} />}>
        {({ ranks }) => (
          <>
            <RankBanner profile={profile} ranks={ranks} />
            <ListCard role="list">
              {ranks.map((rank) => (
                <RankRow key={rank.id} rank={rank} currentRank={profile.rank} />
              ))}
            </ListCard>
            <Text variant="small" color="textSecondary" align="center">
              Fighters wear the pra jiad armband for luck. These ranks are Mongkon’s own, not a federation’s
              grades.
            </Text>
          </>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}
