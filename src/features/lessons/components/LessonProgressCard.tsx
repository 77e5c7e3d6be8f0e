import { StyleSheet, View } from 'react-native';

import type { LessonDetail } from '@/infrastructure/http/api.gen';
import { formatCount } from '@/shared/domain/formatNumber';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';

/** The best score and the last tip of a lesson that has an attempt. */
export function LessonProgressCard({ lesson: { progress, lastTip } }: { lesson: LessonDetail }) {
  return (
    <ListCard>
      <ListRow
        accessible
        title="Your best score"
        subtitle={`${progress.passed ? 'Passed' : 'Not passed yet'} · ${formatCount(progress.attempts, 'attempt')}`}
        leading={
          <ProgressRing
            fraction={progress.bestScore / 100}
            size={52}
            strokeWidth={5}
            color={progress.passed ? 'pass' : 'primaryText'}
            trackColor="fill"
          >
            <Text variant="section" maxFontSizeMultiplier={1}>
              {progress.bestScore}
            </Text>
          </ProgressRing>
        }
      />
      {lastTip && (
        <View style={styles.tip}>
          <Text variant="overline" color="primaryText">
            Your last tip
          </Text>
          <Text>{lastTip}</Text>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tip: { gap: 2, paddingTop: 12, paddingBottom: 14 },
});
