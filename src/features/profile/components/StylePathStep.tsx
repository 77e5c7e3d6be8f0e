import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { LessonPoster, UnlockProgress } from '@/features/lessons';
import type { Lesson, LessonStatus } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { type ColorName, createThemedStyles, radii, useColors } from '@/theme';

const MARKERS: Record<LessonStatus, { icon: LucideIcon; foreground: ColorName; background: ColorName }> = {
  passed: { icon: Check, foreground: 'card', background: 'pass' },
  available: { icon: Play, foreground: 'onDark', background: 'primary' },
  locked: { icon: Lock, foreground: 'onFill', background: 'fill' },
};

function describeStatus({ status, progress, maxXp, requiredXp }: Lesson): string {
  if (status === 'passed') return `Passed · Best ${progress.bestScore}`;
  if (status === 'available') return `Open · Up to ${maxXp} XP`;
  return `Unlocks at ${formatNumber(requiredXp)} XP`;
}

interface StylePathStepProps {
  lesson: Lesson;
  isFirst: boolean;
  isLast: boolean;
  isNextUnlock: boolean;
}

export function StylePathStep({ lesson, isFirst, isLast, isNextUnlock }: StylePathStepProps) {
  const styles = useStyles();
  const colors = useColors();
  const marker = MARKERS[lesson.status];
  return (
    <Touchable onPress={() => router.navigate(`/lesson/${lesson.id}`)} style={styles.step}>
      <View style={styles.markerColumn}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={[styles.marker, { backgroundColor: colors[marker.background] }]}>
          <Icon icon={marker.icon} color={marker.foreground} size={14} />
        </View>
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{lesson.title}</Text>
        {isNextUnlock ? (
          <UnlockProgress lesson={lesson} />
        ) : (
          <Text variant="small" color="textSecondary">
            {describeStatus(lesson)}
          </Text>
        )}
      </View>
      <LessonPoster lesson={lesson} size={44} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  markerColumn: { alignSelf: 'stretch', alignItems: 'center', gap: 3 },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  marker: { padding: 7, borderRadius: radii.pill },
  text: { flex: 1, paddingVertical: 8 },
}));
