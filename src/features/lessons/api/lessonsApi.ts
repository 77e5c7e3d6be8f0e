import type { Lesson, LessonDetail, LessonList } from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

export async function fetchLessons(): Promise<Lesson[]> {
  return (await httpClient.get<LessonList>('/lessons')).data.items;
}

export async function fetchLesson(lessonId: string): Promise<LessonDetail> {
  return (await httpClient.get<LessonDetail>(`/lessons/${encodeURIComponent(lessonId)}`)).data;
}
