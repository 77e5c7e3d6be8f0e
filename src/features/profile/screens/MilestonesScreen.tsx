import type { Milestone } from '@/infrastructure/http/api.gen';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { ListCard } from '@/shared/ui/ListCard';
import { QueryContent } from '@/shared/ui/QueryContent';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { MilestoneRow } from '../components/MilestoneRow';
import { listEarnedMilestones, listLockedMilestones } from '../domain/milestoneOrder';
import { useProfileStats } from '../queries/useStats';

export function MilestonesScreen() {
  const statsQuery = useProfileStats();
  return (
    <StackScreenLayout title="Milestones">
      <QueryContent query={statsQuery} skeleton={<Skeleton rowCount={8} />}>
        {({ milestones }) => (
          <>
            <MilestoneSection
              title="Earned"
              milestones={listEarnedMilestones(milestones)}
              totalCount={milestones.length}
            />
            <MilestoneSection
              title="Still to earn"
              milestones={listLockedMilestones(milestones)}
              totalCount={milestones.length}
            />
          </>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}

interface MilestoneSectionProps {
  title: string;
  milestones: Milestone[];
  totalCount: number;
}

function MilestoneSection({ title, milestones, totalCount }: MilestoneSectionProps) {
  if (milestones.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={title}
        trailing={
          <Text variant="small" color="textSecondary">
            {milestones.length} of {totalCount}
          </Text>
        }
      />
      <ListCard>
        {milestones.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} />
        ))}
      </ListCard>
    </>
  );
}
