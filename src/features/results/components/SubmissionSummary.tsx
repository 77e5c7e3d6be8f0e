import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, VerdictBadge } from '@/features/submissions';
import { Chip } from '@/shared/ui/Chip';
import { Text } from '@/shared/ui/Text';

import type { ScoredSubmission } from '../domain/scoredSubmission';

export function SubmissionSummary({
  submission: { id, createdAt, result },
}: {
  submission: ScoredSubmission;
}) {
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.verdict}>
          <Text variant="display" aria-label={`Score ${result.overallScore} of 100`}>
            {result.overallScore}
          </Text>
          <VerdictBadge verdict={result.verdict} />
          <Text variant="small" color="textSecondary">
            {formatDateTime(createdAt)}
          </Text>
        </View>
        <Chip
          role="button"
          label="Compare"
          trailingIcon={Columns2}
          isSelected={false}
          onPress={() => router.navigate(`/submission/${id}/compare`)}
        />
      </View>
      <Text variant="small" color="textSecondary">
        {result.summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  verdict: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
});
