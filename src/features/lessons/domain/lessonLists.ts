import type { Lesson, LessonCategory } from '@/infrastructure/http/api.gen';
import { LESSON_CATEGORY_LABELS } from '@/shared/domain/categories';

export interface LessonGroup {
  category: LessonCategory;
  lessons: Lesson[];
}

/** Returns the categories that have a lesson, in display order. Each keeps the order of `lessons`. */
export function groupLessonsByCategory(lessons: Lesson[]): LessonGroup[] {
  return (Object.keys(LESSON_CATEGORY_LABELS) as LessonCategory[])
    .map((category) => ({ category, lessons: lessons.filter((lesson) => lesson.category === category) }))
    .filter((group) => group.lessons.length > 0);
}

/** Returns the lessons of `lessonIds`, in that order. */
export function selectLessonsById(lessons: Lesson[], lessonIds: string[]): Lesson[] {
  return lessonIds.flatMap((lessonId) => lessons.filter((lesson) => lesson.id === lessonId));
}

/** For example "2 of 5 passed". */
export function formatPassedCount(lessons: Lesson[]): string {
  return `${lessons.filter((lesson) => lesson.status === 'passed').length} of ${lessons.length} passed`;
}

/** Returns the locked lesson that needs the least XP. */
export function findNextUnlock(lessons: Lesson[]): Lesson | undefined {
  return lessons
    .filter((lesson) => lesson.status === 'locked')
    .sort((first, second) => first.requiredXp - second.requiredXp)[0];
}
