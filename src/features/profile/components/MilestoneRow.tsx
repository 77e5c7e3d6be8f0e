import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '@/features/submissions';
import type { Milestone } from '@/infrastructure/http/api.gen';
import { ListRow } from '@/shared/ui/ListRow';
import { MilestoneMedal } from '@/shared/ui/MilestoneMedal';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

export function MilestoneRow({ milestone }: { milestone: Milestone }) {
  const { id, title, description, progress, target, earnedAt } = milestone;
  return (
    <ListRow
      accessible
      title={title}
      subtitle={description}
      leading={<MilestoneMedal milestoneId={id} isEarned={earnedAt !== null} size={56} />}
    >
      {earnedAt ? (
        <Text variant="smallStrong" color="goldText">
          Earned · {formatShortDate(earnedAt)}
        </Text>
      ) : (
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar fraction={progress / target} height={6} />
          </View>
          <Text variant="badge" color="onFill">
            {progress} of {target}
          </Text>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 3 },
  bar: { flex: 1 },
});
