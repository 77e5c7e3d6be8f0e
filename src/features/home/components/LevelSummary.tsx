import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentFighterStyle } from '@/features/fighter-style';
import type { UserProfile } from '@/infrastructure/http/api.gen';
import { formatCount, formatNumber } from '@/shared/domain/formatNumber';
import { calculateLevelFraction } from '@/shared/domain/levelProgress';
import { Badge } from '@/shared/ui/Badge';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** On a narrower screen the streak needs the ring's space. */
const MIN_WINDOW_WIDTH_FOR_RING = 360;

export function LevelSummary({ profile }: { profile: UserProfile }) {
  const fighterStyle = useCurrentFighterStyle();
  const { level, totalXp, nextLevelXp, streakWeeks } = profile;
  const hasRing = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_RING;
  const fraction = calculateLevelFraction(profile);

  return (
    <Touchable
      accessibilityHint="Opens your profile"
      onPress={() => router.navigate('/profile')}
      style={styles.summary}
    >
      {hasRing && (
        <ProgressRing fraction={fraction} size={62} strokeWidth={5} color="gold" trackColor="onDarkTrack">
          <Text aria-hidden variant="headline" color="onDark">
            {level}
          </Text>
        </ProgressRing>
      )}
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="title" color="onDark">
            Level {level}
            {fighterStyle && ` · ${fighterStyle.name}`}
          </Text>
          {streakWeeks > 0 && (
            <Badge label={formatCount(streakWeeks, 'week')} tone="onDark" icon={Flame} iconColor="gold" />
          )}
        </View>
        <ProgressBar fraction={fraction} trackColor="onDarkTrack" />
        <Text variant="small" color="onDarkSecondary">
          {formatNumber(totalXp)} XP · {formatNumber(nextLevelXp - totalXp)} to level {level + 1}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  details: { flex: 1, gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
