import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/account';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

/** The XP that a locked lesson still needs. */
export function UnlockProgress({ lesson: { requiredXp } }: { lesson: Lesson }) {
  // The profile can refresh before the lesson does, and then exceeds requiredXp.
  const earnedXp = Math.min(useProfile().data?.totalXp ?? 0, requiredXp);
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="smallStrong">{formatNumber(requiredXp - earnedXp)} XP to unlock</Text>
        <Text variant="small" color="textSecondary">
          {formatNumber(earnedXp)} / {formatNumber(requiredXp)}
        </Text>
      </View>
      <ProgressBar fraction={earnedXp / requiredXp} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
