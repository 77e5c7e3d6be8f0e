import type { Lesson, LessonStatus } from '@/infrastructure/http/api.gen';

const STATUS_ORDER: LessonStatus[] = ['available', 'passed', 'locked'];

/** Returns available, passed and then locked lessons: passed ones by best score, the rest in unlock order. */
export function sortByTrainingPriority(lessons: Lesson[]): Lesson[] {
  return [...lessons].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      (first.status === 'passed' ? first.progress.bestScore - second.progress.bestScore : 0) ||
      first.requiredXp - second.requiredXp,
  );
}

/** Returns undefined when every lesson is locked. */
export function selectLessonToTrain(lessons: Lesson[]): Lesson | undefined {
  return sortByTrainingPriority(lessons).find((lesson) => lesson.status !== 'locked');
}
