import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { ButtonRow } from '@/shared/ui/ButtonRow';
import { IconButton } from '@/shared/ui/IconButton';
import { StateMessage } from '@/shared/ui/StateMessage';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { useSubmissionActions } from './useSubmissionActions';
import { describeFailure } from '../domain/describeFailure';
import { ACTION_LABELS, selectFailureAction } from '../domain/selectAction';
import type { LiveSubmission } from '../domain/submissionSummary';

const CANCELLATION = {
  illustration: 'empty',
  title: 'Upload cancelled',
  message: 'Film again whenever you’re ready.',
} as const;

/** Explains a failed or cancelled submission, and offers the way forward. */
export function NoVerdictView({ submission }: { submission: LiveSubmission }) {
  const { runAction, isBusy, discardSheet } = useSubmissionActions(submission, 'screen');
  const isCancelled = submission.status === 'cancelled';
  const { illustration, title, message } = isCancelled ? CANCELLATION : describeFailure(submission);
  const action = isCancelled ? 'filmAgain' : selectFailureAction(submission);
  useAnnouncement(title);

  return (
    <StackScreenLayout
      title={submission.lessonTitle}
      headerAction={
        <IconButton icon={Trash2} label="Discard" size={22} onPress={() => runAction('discard')} />
      }
      footer={
        <ButtonRow>
          <Button label="Done" variant="secondary" onPress={() => router.dismissTo('/')} />
          <Button
            label={ACTION_LABELS[action]}
            icon={action === 'pickAnother' ? undefined : RotateCcw}
            isBusy={isBusy}
            onPress={() => runAction(action)}
          />
        </ButtonRow>
      }
    >
      <StateMessage
        illustration={illustration}
        title={title}
        message={`${message} This one doesn’t count as an attempt.`}
      >
        {submission.errorCode === 'technique_not_detected' && (
          <Button
            label="Watch the lesson"
            variant="link"
            onPress={() => router.dismissTo(`/lesson/${submission.lessonId}`)}
          />
        )}
      </StateMessage>
      {discardSheet}
    </StackScreenLayout>
  );
}
