import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { RowActionButton } from './RowActionButton';
import { StatusBadge } from './StatusBadge';
import { SubmissionThumbnail } from './SubmissionThumbnail';
import { VerdictBadge } from './VerdictBadge';
import { formatDateTime, formatTime } from '../domain/formatDate';
import { selectAction } from '../domain/selectAction';
import { applyUploadState, type SubmissionSummary } from '../domain/submissionSummary';
import { useUpload } from '../queue/uploadStore';

interface SubmissionRowProps {
  submission: SubmissionSummary;
  /** False under a heading that names the day. */
  hasDay?: boolean;
}

export function SubmissionRow({ submission: listedSubmission, hasDay = true }: SubmissionRowProps) {
  const submission = applyUploadState(listedSubmission, useUpload(listedSubmission.id));
  const { id, lessonTitle, thumbnailUrl, result, createdAt } = submission;
  const action = selectAction(submission);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={lessonTitle}
          subtitle={hasDay ? formatDateTime(createdAt) : formatTime(createdAt)}
          leading={<SubmissionThumbnail submissionId={id} thumbnailUrl={thumbnailUrl} />}
          trailing={
            result && (
              <View style={styles.verdict}>
                <VerdictBadge verdict={result.verdict} />
                <Text
                  variant="score"
                  align="right"
                  aria-label={`Score ${result.overallScore}`}
                  style={styles.score}
                >
                  {result.overallScore}
                </Text>
              </View>
            )
          }
          hasChevron={!result && !action}
          onPress={() => router.push(result ? `/submission/${id}` : `/submission/${id}/progress`)}
        >
          {!result && (
            <View style={styles.status}>
              <StatusBadge submission={submission} />
            </View>
          )}
        </ListRow>
      </View>
      {action && <RowActionButton submission={submission} action={action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  summary: { flex: 1 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  score: { minWidth: 36 },
  status: { alignItems: 'flex-start', marginTop: 2 },
});
