import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { Button } from '@/shared/ui/Button';

export function TrainLessonButton({ lesson }: { lesson: Lesson }) {
  return (
    <Button
      label={`${lesson.progress.attempts === 0 ? 'Start' : 'Train'} ${lesson.title}`}
      icon={Play}
      onPress={() => router.navigate(`/lesson/${lesson.id}`)}
    />
  );
}
