import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { LessonRow, useLessons } from '@/features/lessons';
import { formatShortDate } from '@/features/submissions';
import type { LessonCategory, LessonProgress } from '@/infrastructure/http/api.gen';
import { NotFoundScreen } from '@/navigation/NotFoundScreen';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { LESSON_CATEGORY_LABELS } from '@/shared/domain/categories';
import { formatNumber } from '@/shared/domain/formatNumber';
import { ListCard } from '@/shared/ui/ListCard';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { StatisticRow } from '@/shared/ui/StatisticRow';
import { createThemedStyles, radii } from '@/theme';

import { TrainLessonButton } from '../components/TrainLessonButton';
import { WeaponBanner } from '../components/WeaponBanner';
import { selectLessonToTrain } from '../domain/lessonOrder';

export function WeaponScreen() {
  const { category } = useLocalSearchParams<{ category: LessonCategory }>();
  const lessonsQuery = useLessons();
  if (!Object.hasOwn(LESSON_CATEGORY_LABELS, category)) return <NotFoundScreen />;

  const lessons = lessonsQuery.data?.filter((lesson) => lesson.category === category) ?? [];
  const lessonToTrain = selectLessonToTrain(lessons);
  return (
    <StackScreenLayout
      title={LESSON_CATEGORY_LABELS[category]}
      footer={lessonToTrain && <TrainLessonButton lesson={lessonToTrain} />}
    >
      <QueryContent query={lessonsQuery} skeleton={<Skeleton blockHeights={[176]} />}>
        {() => (
          <>
            <WeaponBanner lessons={lessons} />
            <ListCard>
              {lessons.map((lesson) => (
                <LessonRow key={lesson.id} lesson={lesson} hasBestScore={false}>
                  {lesson.progress.attempts > 0 && <LessonStatistics progress={lesson.progress} />}
                </LessonRow>
              ))}
            </ListCard>
          </>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}

function LessonStatistics({ progress: { bestScore, attempts, firstPassAt } }: { progress: LessonProgress }) {
  const styles = useStyles();
  return (
    <View style={styles.statistics}>
      <StatisticRow
        valueVariant="smallStrong"
        statistics={[
          { label: 'Best score', value: String(bestScore) },
          { label: 'Attempts', value: formatNumber(attempts) },
          { label: 'First pass', value: firstPassAt ? formatShortDate(firstPassAt) : 'Not yet' },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statistics: { paddingVertical: 8, borderRadius: radii.input, backgroundColor: colors.fill },
}));
