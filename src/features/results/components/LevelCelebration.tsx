import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rank } from '@/infrastructure/http/api.gen';
import { useBottomInset } from '@/navigation/useBottomInset';
import { formatNumber } from '@/shared/domain/formatNumber';
import { Armband } from '@/shared/ui/Armband';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

import { CelebrationFigure } from './CelebrationFigure';
import { CELEBRATION_DELAY_MS } from './revealTimes';
import type { ScoredSubmission } from '../domain/scoredSubmission';
import { useLevelCelebration } from '../queries/useLevelCelebration';

const FIGURE_HEIGHT_FRACTION = 0.4;

/** The full-screen moment for a level, and any rank, that the verdict gained. */
export function LevelCelebration({ submission }: { submission: ScoredSubmission }) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const figureSize = useWindowDimensions().height * FIGURE_HEIGHT_FRACTION;
  const { isOpen, closeCelebration } = useLevelCelebration(submission, CELEBRATION_DELAY_MS);
  const { after, newRank } = submission.result.growth;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      visible={isOpen}
      onShow={() => void impactAsync(ImpactFeedbackStyle.Heavy)}
      onRequestClose={closeCelebration}
    >
      <View aria-modal onAccessibilityEscape={closeCelebration} style={styles.screen}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingTop: topInset }]}
        >
          <CelebrationFigure size={figureSize} />
          <Animated.View entering={FadeInDown.delay(250)}>
            <Text variant="overline" color="gold" align="center">
              Level up
            </Text>
            <Text role="heading" variant="hero" color="onDark" align="center">
              Level {after.level}
            </Text>
            <Text color="onDarkSecondary" align="center">
              {formatNumber(after.totalXp)} XP in total · {formatNumber(after.nextLevelXp - after.totalXp)} to
              level {after.level + 1}
            </Text>
          </Animated.View>
          {newRank && <NewRank rank={newRank} />}
        </ScrollView>
        <Button
          label="Continue"
          onPress={closeCelebration}
          style={[styles.button, { marginBottom: bottomInset }]}
        />
      </View>
    </Modal>
  );
}

function NewRank({ rank }: { rank: Rank }) {
  const styles = useStyles();
  return (
    <Animated.View accessible entering={FadeInDown.delay(600)} style={styles.rank}>
      <Armband color={rank.color} size={76} />
      <View style={styles.rankText}>
        <Text variant="overline" color="gold">
          New rank
        </Text>
        <Text variant="headline" color="onDark">
          {rank.name}
        </Text>
        <Text variant="small" color="onDarkSecondary">
          {rank.description}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.videoBackdrop },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 18,
    paddingHorizontal: spacing.pageInset,
    paddingBottom: spacing.cardGap,
    overflow: 'hidden',
  },
  rank: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    padding: spacing.cardGap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.onDarkFill,
    backgroundColor: colors.onDarkHalo,
  },
  rankText: { flex: 1 },
  button: { marginHorizontal: spacing.pageInset },
}));
