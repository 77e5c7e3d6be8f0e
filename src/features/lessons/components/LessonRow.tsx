import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { DifficultyMeter } from './DifficultyMeter';
import { LessonPoster } from './LessonPoster';
import { LessonStatusBadge } from './LessonStatusBadge';

interface LessonRowProps {
  lesson: Lesson;
  hasBestScore?: boolean;
  /** Drawn under the row, within its touch target. */
  children?: ReactNode;
}

/** A row of a ListCard that opens its lesson. */
export function LessonRow({ lesson, hasBestScore = true, children }: LessonRowProps) {
  const { attempts, bestScore } = lesson.progress;
  const subtitle = [lesson.thaiName, hasBestScore && attempts > 0 && `Best ${bestScore}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable onPress={() => router.navigate(`/lesson/${lesson.id}`)} style={styles.touchTarget}>
      <View style={styles.row}>
        <LessonPoster lesson={lesson} size={60} />
        <View style={styles.details}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{lesson.title}</Text>
            {subtitle !== '' && (
              <Text variant="small" color="textSecondary">
                {subtitle}
              </Text>
            )}
            <View style={styles.attributes}>
              <DifficultyMeter difficulty={lesson.difficulty} />
              {lesson.styleWeight > 1 && (
                <Text variant="badge" color="goldText">
                  {lesson.styleWeight}× XP
                </Text>
              )}
            </View>
          </View>
          <LessonStatusBadge lesson={lesson} />
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { gap: 10, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // On a narrow screen the badge wraps under the text.
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  text: { flexBasis: 116, flexGrow: 1, gap: 1 },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
