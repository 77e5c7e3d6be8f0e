import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { VERDICT_LABELS } from '@/features/submissions';
import { formatCount, formatNumber } from '@/shared/domain/formatNumber';
import { Badge } from '@/shared/ui/Badge';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/shared/ui/tones';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';
import { spacing } from '@/theme';

import { ScoreRing } from './ScoreRing';
import type { ScoredSubmission } from '../domain/scoredSubmission';
import { formatScoreChange } from '../domain/wording';

/** A light badge on the green banner would leave its white text under a contrast ratio of 4.5. */
const VERDICT_STYLES = {
  pass: { ringColor: 'onDark', badgeTone: 'onVideo', haptic: NotificationFeedbackType.Success },
  fail: { ringColor: 'failOnDark', badgeTone: 'onDark', haptic: NotificationFeedbackType.Warning },
} as const;

export function VerdictBanner({ submission: { lessonTitle, result } }: { submission: ScoredSubmission }) {
  const { verdict, overallScore, summary, repetitions, xpAwarded, growth } = result;
  const { ringColor, badgeTone, haptic } = VERDICT_STYLES[verdict];

  useAnnouncement(`${VERDICT_LABELS[verdict]}. Score ${overallScore} of 100. ${summary}`);
  useEffect(() => void notificationAsync(haptic), [haptic]);

  return (
    <View style={styles.banner}>
      <View style={styles.verdictRow}>
        <View style={styles.verdict}>
          <Text variant="overline" color="onDark">
            {lessonTitle} · {formatCount(repetitions.length, 'rep')}
          </Text>
          <Text role="heading" variant="hero" color="onDark">
            {VERDICT_LABELS[verdict]}
          </Text>
          <Text color="onDark">{summary}</Text>
        </View>
        <ScoreRing score={overallScore} color={ringColor} />
      </View>
      <View style={styles.badges}>
        <Badge label={`+${formatNumber(xpAwarded)} XP`} tone={badgeTone} icon={Zap} iconColor="gold" />
        {growth.isPersonalBest && (
          <Badge label="Personal best" tone={badgeTone} icon={Trophy} iconColor="gold" />
        )}
        {growth.previousScore !== null && (
          <ChangeBadge change={overallScore - growth.previousScore} tone={badgeTone} />
        )}
      </View>
    </View>
  );
}

function ChangeBadge({ change, tone }: { change: number; tone: Tone }) {
  const trendIcon = change > 0 ? TrendingUp : TrendingDown;
  return <Badge label={formatScoreChange(change)} tone={tone} icon={change === 0 ? Equal : trendIcon} />;
}

const styles = StyleSheet.create({
  banner: { gap: 6, paddingHorizontal: spacing.pageInset, paddingTop: 6, paddingBottom: 18 },
  verdictRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  verdict: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
