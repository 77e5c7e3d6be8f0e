import { useLocalSearchParams } from 'expo-router';

import { selectLessonsById, useLessons } from '@/features/lessons';
import type { CriterionCategory } from '@/infrastructure/http/api.gen';
import { NotFoundScreen } from '@/navigation/NotFoundScreen';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { QueryContent } from '@/shared/ui/QueryContent';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { CategoryClips } from '../components/CategoryClips';
import { CategoryLessons } from '../components/CategoryLessons';
import { CategorySummaryCard } from '../components/CategorySummaryCard';
import { CriterionAverageList } from '../components/CriterionAverageList';
import { TrainLessonButton } from '../components/TrainLessonButton';
import { TrendCard } from '../components/TrendCard';
import { selectLessonToTrain } from '../domain/lessonOrder';
import { useCategoryStats, useProfileStats } from '../queries/useStats';

export function CategoryScreen() {
  const { category } = useLocalSearchParams<{ category: CriterionCategory }>();
  return Object.hasOwn(CRITERION_CATEGORIES, category) ? (
    <CategoryDetails category={category} />
  ) : (
    <NotFoundScreen />
  );
}

function CategoryDetails({ category }: { category: CriterionCategory }) {
  const statsQuery = useProfileStats();
  const categoryQuery = useCategoryStats(category);
  const lessonsQuery = useLessons();
  const lessons = selectLessonsById(lessonsQuery.data ?? [], categoryQuery.data?.lessonIds ?? []);
  const weakestLessonId = categoryQuery.data?.criteria[0]?.lessonId;
  const lessonToTrain =
    lessons.find((lesson) => lesson.id === weakestLessonId) ?? selectLessonToTrain(lessons);

  return (
    <StackScreenLayout
      title={CRITERION_CATEGORIES[category].label}
      footer={lessonToTrain && <TrainLessonButton lesson={lessonToTrain} />}
    >
      <QueryContent query={statsQuery} skeleton={<Skeleton blockHeights={[120, 340]} rowCount={2} />}>
        {(stats) => (
          <>
            <CategorySummaryCard stats={stats} category={category} />
            {stats.trends.some((trend) => trend.category === category && trend.points.length > 0) && (
              <TrendCard trends={stats.trends} category={category} />
            )}
            <QueryContent query={categoryQuery} isCompact>
              {({ bestClip, latestClip, criteria }) => (
                <>
                  {bestClip && latestClip && <CategoryClips bestClip={bestClip} latestClip={latestClip} />}
                  {criteria.length > 0 && (
                    <>
                      <SectionHeader
                        title="Recent averages"
                        trailing={
                          <Text variant="small" color="textSecondary">
                            Weakest first
                          </Text>
                        }
                      />
                      <CriterionAverageList criteria={criteria} />
                    </>
                  )}
                  <QueryContent query={lessonsQuery} isCompact>
                    {() => <CategoryLessons lessons={lessons} />}
                  </QueryContent>
                </>
              )}
            </QueryContent>
          </>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}
