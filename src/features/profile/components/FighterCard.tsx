import { Image } from 'expo-image';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useCurrentFighterStyle } from '@/features/fighter-style';
import type { UserProfile } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';
import { calculateLevelFraction } from '@/shared/domain/levelProgress';
import { Armband } from '@/shared/ui/Armband';
import { Icon } from '@/shared/ui/Icon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { StatisticRow } from '@/shared/ui/StatisticRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';

import { RankBackdrop } from './RankBackdrop';
import { useRankColors } from './useRankColors';

/** A longer name is set in smaller type. */
const MAX_LARGE_NAME_LENGTH = 12;

export function FighterCard({ profile }: { profile: UserProfile }) {
  const styles = useStyles();
  const fighterStyle = useCurrentFighterStyle();
  const { displayName, rank, level, totalXp, nextLevelXp } = profile;
  const { accentColor } = useRankColors(rank);

  return (
    <RankBackdrop rank={rank} center={{ x: 80, y: 27 }} style={[styles.card, { borderColor: accentColor }]}>
      <View style={styles.portrait}>
        <Image
          aria-hidden
          source={fighterStyle?.imageUrl}
          contentFit="contain"
          transition={150}
          style={styles.figure}
        />
        <Touchable
          aria-label={rank.name}
          accessibilityHint="Shows every rank"
          onPress={() => router.navigate('/ranks')}
          style={styles.rank}
        >
          <View style={styles.armband}>
            <Armband color={rank.color} size={32} />
          </View>
          <View style={styles.rankText}>
            <View style={styles.rankLink}>
              <Text variant="overline" color="gold" maxFontSizeMultiplier={1.3}>
                Rank
              </Text>
              <Icon icon={ChevronRight} color="gold" size={14} />
            </View>
            <Text variant="smallStrong" color="onDark" maxFontSizeMultiplier={1.3}>
              {rank.name}
            </Text>
          </View>
        </Touchable>
        <View style={styles.identity}>
          <Text
            role="heading"
            variant={displayName.length > MAX_LARGE_NAME_LENGTH ? 'headline' : 'display'}
            color="onDark"
          >
            {displayName}
          </Text>
          <Text variant="small" color="onDarkSecondary">
            {fighterStyle && `${fighterStyle.name} · ${fighterStyle.nickname}`}
          </Text>
        </View>
        <View style={styles.levelProgress}>
          <ProgressBar fraction={calculateLevelFraction(profile)} trackColor="onDarkTrack" />
          <Text variant="small" color="onDarkSecondary">
            {formatNumber(nextLevelXp - totalXp)} XP to level {level + 1}
          </Text>
        </View>
      </View>
      <View style={styles.statistics}>
        <StatisticRow
          isOnDark
          statistics={[
            { label: 'Level', value: String(level) },
            { label: 'Total XP', value: formatNumber(totalXp) },
            { label: 'Passed', value: `${profile.passedLessonCount} / ${profile.lessonCount}` },
          ]}
        />
      </View>
    </RankBackdrop>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.card, borderWidth: 2, boxShadow: shadows.floating },
  portrait: { minHeight: 208, justifyContent: 'space-between', gap: 12, padding: spacing.cardPadding },
  figure: { position: 'absolute', top: 10, bottom: 6, right: 4, width: '45%' },
  rank: {
    maxWidth: '64%',
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
  },
  armband: {
    padding: 5,
    paddingTop: 7,
    paddingBottom: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkTrack,
  },
  rankText: { flexShrink: 1, marginLeft: 8 },
  rankLink: { flexDirection: 'row', alignItems: 'center' },
  identity: { width: '56%', gap: 2 },
  levelProgress: { width: '54%', gap: 6 },
  statistics: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.onDarkFill,
    backgroundColor: colors.scrim,
  },
}));
