import { StyleSheet, View } from 'react-native';

import { EvidenceFrame } from '@/features/replay';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { ScoredSubmission } from '../domain/scoredSubmission';
import { splitTip } from '../domain/wording';

interface TipCardProps {
  submission: ScoredSubmission;
  onSelect: (criterionId: string) => void;
}

export function TipCard({ submission, onSelect }: TipCardProps) {
  const { tip, tipCriterionId, criterionResults } = submission.result;
  const criterion = criterionResults.find(({ criterionId }) => criterionId === tipCriterionId);
  const { headline, detail } = splitTip(tip);
  return (
    <Touchable accessibilityHint="Shows the moment in your clip" onPress={() => onSelect(tipCriterionId)}>
      <Card style={styles.card}>
        {criterion && <EvidenceFrame submission={submission} criterion={criterion} style={styles.frame} />}
        <View style={styles.text}>
          <Text variant="overline" color="primaryText">
            What to fix next
          </Text>
          <Text variant="title">{headline}</Text>
          {detail !== '' && (
            <Text variant="small" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  frame: { width: '34%', minHeight: 160 },
  text: { flex: 1, justifyContent: 'center', gap: 2, padding: 14 },
});
