import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonPoster, useLessons } from '@/features/lessons';
import type { Milestone, Rank, UnlockedLesson } from '@/infrastructure/http/api.gen';
import { Armband } from '@/shared/ui/Armband';
import { Icon } from '@/shared/ui/Icon';
import { MilestoneMedal } from '@/shared/ui/MilestoneMedal';
import { Spotlight } from '@/shared/ui/Spotlight';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { radii } from '@/theme';

const PICTURE_SIZE = 44;

export function LevelRow({ level, newRank }: { level: number; newRank: Rank | null }) {
  return (
    <RewardRow
      overline={newRank ? `Level ${level} · New rank` : 'Level up'}
      title={newRank?.name ?? `Level ${level}`}
      href="/ranks"
    >
      <Spotlight aria-hidden style={styles.tile}>
        {newRank ? (
          <Armband color={newRank.color} size={PICTURE_SIZE - 6} />
        ) : (
          <Text variant="score" color="gold" allowFontScaling={false}>
            {level}
          </Text>
        )}
      </Spotlight>
    </RewardRow>
  );
}

export function UnlockedLessonRow({ id, title }: UnlockedLesson) {
  const lesson = useLessons().data?.find((candidate) => candidate.id === id);
  return (
    <RewardRow overline="Unlocked" title={title} href={`/lesson/${id}`}>
      <Spotlight style={styles.tile}>
        {lesson ? (
          <LessonPoster lesson={lesson} size={PICTURE_SIZE} />
        ) : (
          <Icon icon={LockOpen} color="gold" />
        )}
      </Spotlight>
    </RewardRow>
  );
}

export function MilestoneRow({ id, title, description }: Milestone) {
  return (
    <RewardRow overline="Milestone" title={title} description={description} href="/milestones">
      <MilestoneMedal milestoneId={id} isEarned size={PICTURE_SIZE} />
    </RewardRow>
  );
}

interface RewardRowProps {
  overline: string;
  title: string;
  description?: string;
  href: Href;
  /** The picture. */
  children: ReactNode;
}

function RewardRow({ overline, title, description, href, children }: RewardRowProps) {
  return (
    <Touchable
      aria-label={`${overline}: ${title}`}
      accessibilityHint={description}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      {children}
      <View style={styles.text}>
        <Text variant="overline" color="primaryText">
          {overline}
        </Text>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  tile: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
