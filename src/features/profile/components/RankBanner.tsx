import { StyleSheet, View } from 'react-native';

import type { Rank, UserProfile } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';
import { Armband } from '@/shared/ui/Armband';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { radii, spacing } from '@/theme';

import { RankBackdrop } from './RankBackdrop';

const ARMBAND_SIZE = 132;

/** The user's armband, and their progress to the next one in `ranks`. */
export function RankBanner({ profile: { rank, totalXp }, ranks }: { profile: UserProfile; ranks: Rank[] }) {
  const nextRank = ranks.find(({ minLevel }) => minLevel > rank.minLevel);
  return (
    <RankBackdrop rank={rank} center={{ x: 50, y: 26 }} style={styles.banner}>
      <Armband color={rank.color} size={ARMBAND_SIZE} />
      <View>
        <Text role="heading" variant="display" color="onDark" align="center">
          {rank.name}
        </Text>
        <Text color="onDarkSecondary" align="center">
          {rank.description}
        </Text>
      </View>
      {nextRank && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={(totalXp - rank.minXp) / (nextRank.minXp - rank.minXp)}
            trackColor="onDarkTrack"
          />
          <Text variant="smallStrong" color="onDark" align="center">
            {formatNumber(nextRank.minXp - totalXp)} XP to the {nextRank.name.toLowerCase()}
          </Text>
        </View>
      )}
    </RankBackdrop>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: spacing.cardGap,
    padding: spacing.pageInset,
    borderRadius: radii.card,
  },
  progress: { alignSelf: 'stretch', gap: 8, marginTop: 4 },
});
