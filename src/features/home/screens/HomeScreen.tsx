import { useProfile } from '@/features/account';
import { useLessons } from '@/features/lessons';
import { CriterionAverageList, useProfileStats } from '@/features/profile';
import { PendingSubmissions } from '@/features/submissions';
import { TabScreenLayout } from '@/navigation/TabScreenLayout';
import { QueryContent } from '@/shared/ui/QueryContent';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Skeleton } from '@/shared/ui/Skeleton';

import { CurrentWeek } from '../components/CurrentWeek';
import { GettingStarted } from '../components/GettingStarted';
import { LevelSummary } from '../components/LevelSummary';
import { NextUnlock } from '../components/NextUnlock';
import { RecommendedLessonCard } from '../components/RecommendedLessonCard';

export function HomeScreen() {
  const profile = useProfile().data;
  const lessonsQuery = useLessons();
  const statsQuery = useProfileStats();

  return (
    <TabScreenLayout title="Home" hero={profile && <LevelSummary profile={profile} />}>
      <PendingSubmissions />
      <QueryContent query={lessonsQuery} isCompact skeleton={<Skeleton blockHeights={[228]} rowCount={3} />}>
        {(lessons) => (
          <>
            <RecommendedLessonCard />
            <QueryContent query={statsQuery} isCompact skeleton={<Skeleton rowCount={3} />}>
              {(stats) => (
                <>
                  {stats.weakestCriteria.length > 0 && (
                    <>
                      <SectionHeader title="Work on these" />
                      <CriterionAverageList criteria={stats.weakestCriteria} />
                    </>
                  )}
                  {stats.trainingDayCount === 0 ? <GettingStarted /> : <CurrentWeek stats={stats} />}
                  <NextUnlock lessons={lessons} />
                </>
              )}
            </QueryContent>
          </>
        )}
      </QueryContent>
    </TabScreenLayout>
  );
}
