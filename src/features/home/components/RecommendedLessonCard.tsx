import { Image } from 'expo-image';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/account';
import { useRecommendedLesson } from '@/features/lessons';
import { Button } from '@/shared/ui/Button';
import { Spotlight } from '@/shared/ui/Spotlight';
import { Text } from '@/shared/ui/Text';
import { radii } from '@/theme';

export function RecommendedLessonCard() {
  const lesson = useRecommendedLesson();
  const reason = useProfile().data?.recommendationReason;
  if (!lesson) return null;

  return (
    <Spotlight centerX="72%" style={styles.card}>
      <Image
        aria-hidden
        source={lesson.figureUrl}
        contentFit="contain"
        transition={150}
        style={styles.figure}
      />
      <View style={styles.text}>
        <Text variant="overline" color="gold">
          Next for you
        </Text>
        <Text role="heading" variant="display" color="onDark" maxFontSizeMultiplier={1}>
          {lesson.title}
        </Text>
        <Text variant="small" color="onDarkSecondary">
          {`${reason}\nUp to ${lesson.maxXp} XP.`}
        </Text>
      </View>
      <Button
        label={lesson.progress.attempts === 0 ? 'Start lesson' : 'Train again'}
        icon={Play}
        onPress={() => router.navigate(`/lesson/${lesson.id}`)}
        style={styles.button}
      />
    </Spotlight>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 228, justifyContent: 'space-between', gap: 16, padding: 18, borderRadius: radii.card },
  figure: { position: 'absolute', top: 12, bottom: 8, right: 6, width: '46%' },
  text: { width: '56%', gap: 4 },
  button: { alignSelf: 'flex-start', minHeight: 44, paddingHorizontal: 16 },
});
