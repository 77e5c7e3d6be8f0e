import { useState } from 'react';

import { LessonRow } from '@/features/lessons';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { Button } from '@/shared/ui/Button';
import { ListCard } from '@/shared/ui/ListCard';
import { SectionHeader } from '@/shared/ui/SectionHeader';

import { sortByTrainingPriority } from '../domain/lessonOrder';

/** Nearly every lesson trains some categories, such as guard. */
const COLLAPSED_ROW_COUNT = 5;

export function CategoryLessons({ lessons }: { lessons: Lesson[] }) {
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (lessons.length === 0) return null;
  return (
    <>
      <SectionHeader title="Lessons that train it" />
      <ListCard>
        {sortByTrainingPriority(lessons)
          .slice(0, rowCount)
          .map((lesson) => (
            <LessonRow key={lesson.id} lesson={lesson} />
          ))}
        {lessons.length > rowCount && (
          <Button
            label={`Show all ${lessons.length}`}
            variant="link"
            onPress={() => setRowCount(lessons.length)}
          />
        )}
      </ListCard>
    </>
  );
}
