import { useStore } from 'zustand';

import type { LessonDetail } from '@/infrastructure/http/api.gen';
import type { Clock } from '@/shared/video/clock';

/** The caption at the clock's position. A criterion's caption has its number and its description. */
export function useCaption(
  lesson: LessonDetail,
  clock: Clock,
): { title: string; description?: string } | null {
  const caption = useStore(clock, (timeMs) =>
    lesson.captions.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs),
  );
  if (!caption) return null;
  const criterionIndex = lesson.criteria.findIndex(({ id }) => id === caption.criterionId);
  const criterion = lesson.criteria[criterionIndex];
  if (!criterion) return { title: caption.text };
  return { title: `${criterionIndex + 1} · ${caption.text}`, description: criterion.description };
}
