import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/features/account';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { queryKeys } from '@/infrastructure/query/queryKeys';

import { fetchLesson, fetchLessons } from '../api/lessonsApi';

export function useLessons() {
  return useQuery({ queryKey: queryKeys.lessons, queryFn: fetchLessons });
}

export function useLesson(lessonId: string) {
  return useQuery({ queryKey: [...queryKeys.lessons, lessonId], queryFn: () => fetchLesson(lessonId) });
}

/** The lesson that the server recommends, once both the profile and the lessons have loaded. */
export function useRecommendedLesson(): Lesson | undefined {
  const lessonId = useProfile().data?.recommendedLessonId;
  return useLessons().data?.find((lesson) => lesson.id === lessonId);
}
