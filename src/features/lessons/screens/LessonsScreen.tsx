import { Fragment, useState } from 'react';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { TabScreenLayout } from '@/navigation/TabScreenLayout';
import { LESSON_CATEGORY_LABELS } from '@/shared/domain/categories';
import { ListCard } from '@/shared/ui/ListCard';
import { QueryContent } from '@/shared/ui/QueryContent';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Skeleton } from '@/shared/ui/Skeleton';
import { StateMessage } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';

import { DifficultyFilter } from '../components/DifficultyFilter';
import { LessonRow } from '../components/LessonRow';
import { formatPassedCount, groupLessonsByCategory } from '../domain/lessonLists';
import { useLessons } from '../queries/useLessons';

export function LessonsScreen() {
  const lessonsQuery = useLessons();
  return (
    <TabScreenLayout title="Lessons">
      <QueryContent query={lessonsQuery} skeleton={<Skeleton blockHeights={[34]} rowCount={7} />}>
        {(lessons) => <LessonCatalog lessons={lessons} />}
      </QueryContent>
    </TabScreenLayout>
  );
}

function LessonCatalog({ lessons }: { lessons: Lesson[] }) {
  const [difficulty, setDifficulty] = useState<number | null>(null);
  const groups = groupLessonsByCategory(
    lessons.filter((lesson) => difficulty === null || lesson.difficulty === difficulty),
  );

  if (lessons.length === 0) {
    return <StateMessage illustration="empty" title="No lessons yet" message="Pull down to check again." />;
  }
  return (
    <>
      <DifficultyFilter selectedDifficulty={difficulty} onSelect={setDifficulty} />
      {groups.length === 0 && (
        <StateMessage
          illustration="noMatch"
          title={`Nothing at difficulty ${difficulty}`}
          message="There’s plenty to train at the other difficulties."
          action={{ label: 'Show all lessons', onPress: () => setDifficulty(null) }}
        />
      )}
      {groups.map((group) => (
        <Fragment key={group.category}>
          <SectionHeader
            title={LESSON_CATEGORY_LABELS[group.category]}
            trailing={
              <Text variant="small" color="textSecondary">
                {formatPassedCount(group.lessons)}
              </Text>
            }
          />
          <ListCard>
            {group.lessons.map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
