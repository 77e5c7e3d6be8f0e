import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { sizes } from '@/theme';

import { DiscardSheet } from './DiscardSheet';
import { ACTION_LABELS, type SubmissionAction } from '../domain/selectAction';
import type { SubmissionSummary } from '../domain/submissionSummary';
import { useCancelSubmission, useRetrySubmission } from '../queries/useSubmissionActions';

interface RowActionButtonProps {
  submission: SubmissionSummary;
  action: SubmissionAction;
}

export function RowActionButton({ submission, action }: RowActionButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useCancelSubmission();
  const retry = useRetrySubmission();

  const openCapture = () => router.push(`/lesson/${submission.lessonId}/capture`);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const handlers: Record<SubmissionAction, () => void> = {
    discard: openSheet,
    remove: openSheet,
    cancel: () => cancellation.mutate(submission.id),
    retry: () => retry.mutate(submission.id),
    filmAgain: openCapture,
    pickAnother: openCapture,
  };

  return (
    <>
      <Touchable
        aria-label={`${ACTION_LABELS[action]}: ${submission.lessonTitle}`}
        disabled={cancellation.isPending || retry.isPending}
        onPress={handlers[action]}
        style={styles.button}
      >
        <Text variant="smallStrong" color="primaryText" align="right" maxFontSizeMultiplier={1.2}>
          {ACTION_LABELS[action]}
        </Text>
      </Touchable>
      <DiscardSheet
        submissionId={submission.id}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        onDiscarded={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: '24%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
