import { StyleSheet } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { sizes } from '@/theme';

import { useSubmissionActions } from './useSubmissionActions';
import { ACTION_LABELS, type SubmissionAction } from '../domain/selectAction';
import type { SubmissionSummary } from '../domain/submissionSummary';

interface RowActionButtonProps {
  submission: SubmissionSummary;
  action: SubmissionAction;
}

export function RowActionButton({ submission, action }: RowActionButtonProps) {
  const { runAction, isBusy, discardSheet } = useSubmissionActions(submission, 'row');
  return (
    <>
      <Touchable
        aria-label={`${ACTION_LABELS[action]}: ${submission.lessonTitle}`}
        disabled={isBusy}
        onPress={() => runAction(action)}
        style={styles.button}
      >
        <Text variant="smallStrong" color="primaryText" align="right" maxFontSizeMultiplier={1.2}>
          {ACTION_LABELS[action]}
        </Text>
      </Touchable>
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: '26%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
