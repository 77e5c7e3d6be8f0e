import { Image } from 'expo-image';
import { View } from 'react-native';

import { formatPassedCount } from '@/features/lessons';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { formatCount } from '@/shared/domain/formatNumber';
import { Spotlight } from '@/shared/ui/Spotlight';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii } from '@/theme';

export function WeaponBanner({ lessons }: { lessons: Lesson[] }) {
  const styles = useStyles();
  const remainingCount = lessons.filter((lesson) => lesson.status !== 'passed').length;
  return (
    <Spotlight centerX="76%" style={styles.banner}>
      <Image
        aria-hidden
        source={lessons[0]?.figureUrl}
        contentFit="contain"
        transition={150}
        style={styles.figure}
      />
      <View accessible style={styles.text}>
        <Text variant="overline" color="gold">
          {remainingCount === 0 ? 'Mastered' : 'Mastery'}
        </Text>
        <Text variant="headline" color="onDark">
          {formatPassedCount(lessons)}
        </Text>
        <View style={styles.segments}>
          {lessons.map((lesson, index) => (
            <View
              key={lesson.id}
              style={[styles.segment, index < lessons.length - remainingCount && styles.passed]}
            />
          ))}
        </View>
        <Text variant="small" color="onDarkSecondary">
          {remainingCount === 0
            ? 'Now beat your best scores.'
            : `${formatCount(remainingCount, 'lesson')} to go.`}
        </Text>
      </View>
    </Spotlight>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { minHeight: 176, justifyContent: 'center', padding: 18, borderRadius: radii.card },
  figure: { position: 'absolute', top: 10, bottom: 8, right: 6, width: '42%' },
  text: { width: '56%', gap: 4 },
  segments: { flexDirection: 'row', gap: 3, marginVertical: 4 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.onDarkTrack },
  passed: { backgroundColor: colors.gold },
}));
