import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, SubmissionThumbnail, VERDICT_LABELS } from '@/features/submissions';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { OptionRow } from '@/shared/ui/OptionRow';
import { RequestError } from '@/shared/ui/RequestError';
import { Text } from '@/shared/ui/Text';

import { COACH_BASELINE_ID } from '../domain/comparison';
import type { ScoredSubmission } from '../domain/scoredSubmission';
import type { useEarlierAttempts } from '../queries/useEarlierAttempts';

interface BaselinePickerProps {
  earlierAttempts: ReturnType<typeof useEarlierAttempts>;
  /** Undefined while the coach is selected. */
  selectedAttempt: ScoredSubmission | undefined;
  onSelect: (baselineId: string) => void;
}

export function BaselinePicker({
  earlierAttempts: { attempts, query },
  selectedAttempt,
  onSelect,
}: BaselinePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (attempts.length === 0) {
    const isFirstAttempt = query.data !== undefined && !query.hasNextPage;
    return (
      <Text variant="small" color="textSecondary">
        {isFirstAttempt
          ? 'This is your earliest rep of the lesson, so it plays beside the coach’s. Later ones can be compared with it too.'
          : 'Your earlier reps didn’t load, so this one plays beside the coach’s. Pull down to try again.'}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      <Text variant="smallStrong" color="textSecondary">
        Against
      </Text>
      <Chip
        role="button"
        label={selectedAttempt ? formatDateTime(selectedAttempt.createdAt) : 'Earlier rep'}
        accessibilityLabel="Choose an earlier rep"
        trailingIcon={ChevronDown}
        isSelected={selectedAttempt !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Chip label="Coach" isSelected={!selectedAttempt} onPress={() => onSelect(COACH_BASELINE_ID)} />
      <BottomSheet
        title="Compare with an earlier rep"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View role="radiogroup">
          {attempts.map(({ id, createdAt, thumbnailUrl, result }) => (
            <OptionRow
              key={id}
              title={formatDateTime(createdAt)}
              subtitle={`${VERDICT_LABELS[result.verdict]} · ${result.overallScore}`}
              leading={<SubmissionThumbnail submissionId={id} thumbnailUrl={thumbnailUrl} />}
              isSelected={id === selectedAttempt?.id}
              onPress={() => {
                onSelect(id);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </View>
        {query.isFetchNextPageError && <RequestError error={query.error} />}
        {query.hasNextPage && (
          <Button
            label="Show older reps"
            variant="link"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -5 },
});
