import { Image } from 'expo-image';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { createThemedStyles, radii } from '@/theme';

export function LessonPoster({ lesson, size }: { lesson: Lesson; size: number }) {
  const styles = useStyles();
  return (
    <Image
      aria-hidden
      source={lesson.posterUrl}
      transition={150}
      style={[styles.poster, { width: size, height: size }, lesson.status === 'locked' && styles.locked]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  poster: { borderRadius: radii.input, backgroundColor: colors.videoBackdrop },
  locked: { opacity: 0.45 },
}));
