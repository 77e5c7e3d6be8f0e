import { findNextUnlock, LessonRow, UnlockProgress } from '@/features/lessons';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { ListCard } from '@/shared/ui/ListCard';
import { SectionHeader } from '@/shared/ui/SectionHeader';

export function NextUnlock({ lessons }: { lessons: Lesson[] }) {
  const lesson = findNextUnlock(lessons);
  if (!lesson) return null;
  return (
    <>
      <SectionHeader title="Unlocks next" />
      <ListCard style={{ paddingTop: 4, paddingBottom: 6 }}>
        <LessonRow lesson={lesson}>
          <UnlockProgress lesson={lesson} />
        </LessonRow>
      </ListCard>
    </>
  );
}
