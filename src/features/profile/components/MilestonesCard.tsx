import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Milestone } from '@/infrastructure/http/api.gen';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { MilestoneMedal } from '@/shared/ui/MilestoneMedal';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { MilestoneRow } from './MilestoneRow';
import { TextLink } from './TextLink';
import { useCardContentWidth } from './useCardContentWidth';
import { listEarnedMilestones, listLockedMilestones } from '../domain/milestoneOrder';

const COLUMN_COUNT = 6;
const MEDAL_GAP = 6;

function openMilestones(): void {
  router.navigate('/milestones');
}

export function MilestonesCard({ milestones }: { milestones: Milestone[] }) {
  const medalSize = Math.floor((useCardContentWidth() - MEDAL_GAP * COLUMN_COUNT) / COLUMN_COUNT);
  const earnedMilestones = listEarnedMilestones(milestones);
  const lockedMilestones = listLockedMilestones(milestones);
  const [closestMilestone] = lockedMilestones;

  return (
    <Card>
      <SectionHeader
        title="Milestones"
        variant="title"
        trailing={<TextLink label="See all" onPress={openMilestones} />}
      />
      <Touchable
        aria-label={`${earnedMilestones.length} of ${milestones.length} milestones earned`}
        onPress={openMilestones}
        style={styles.medals}
      >
        {[...earnedMilestones, ...lockedMilestones].map(({ id, earnedAt }) => (
          <MilestoneMedal key={id} milestoneId={id} isEarned={earnedAt !== null} size={medalSize} />
        ))}
      </Touchable>
      {closestMilestone && (
        <>
          <Divider />
          <View style={styles.closestMilestone}>
            <Text variant="overline" color="textSecondary">
              Up next
            </Text>
            <MilestoneRow milestone={closestMilestone} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  medals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: MEDAL_GAP },
  closestMilestone: { marginBottom: -12 },
});
