import { router } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/navigation/navigateBack';
import { showToast } from '@/shared/ui/Toast';

import { DiscardSheet } from './DiscardSheet';
import type { SubmissionAction } from '../domain/selectAction';
import type { SubmissionSummary } from '../domain/submissionSummary';
import { useCancelSubmission, useRetrySubmission } from '../queries/useSubmissionTransitions';

/**
 * The actions on a submission without a verdict. The caller renders `discardSheet`. From the submission's own
 * `screen`, every action except a retry leaves it; from a `row`, the list stays.
 */
export function useSubmissionActions({ id, lessonId }: SubmissionSummary, origin: 'row' | 'screen') {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancellation = useCancelSubmission();
  const retry = useRetrySubmission();

  function finishRemoval(message: string) {
    setIsSheetOpen(false);
    showToast({ message });
    if (origin === 'screen') navigateBack();
  }

  function runAction(action: SubmissionAction) {
    switch (action) {
      case 'discard':
      case 'remove':
        return setIsSheetOpen(true);
      case 'cancel':
        return cancellation.requestTransition(id, () => finishRemoval('Upload cancelled'));
      case 'retry':
        return retry.requestTransition(id);
      case 'filmAgain':
      case 'pickAnother':
        return (origin === 'screen' ? router.replace : router.push)(`/lesson/${lessonId}/capture`);
    }
  }

  const discardSheet = (
    <DiscardSheet
      submissionId={id}
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      onDiscarded={() => finishRemoval('Clip discarded')}
    />
  );
  return { runAction, isBusy: cancellation.isPending || retry.isPending, discardSheet };
}
