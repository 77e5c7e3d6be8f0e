import { ConfirmationSheet } from '@/shared/ui/ConfirmationSheet';

import { useDeleteSubmission } from '../queries/useDeleteSubmission';
import { dispatchUploadAction, useDrafts } from '../queue/uploadStore';

interface DiscardSheetProps {
  submissionId: string;
  isOpen: boolean;
  onClose: () => void;
  onDiscarded: () => void;
}

/** Confirms the removal of a draft, or of a submission without a verdict. */
export function DiscardSheet({ submissionId, onDiscarded, ...sheetProps }: DiscardSheetProps) {
  const isDraft = useDrafts().some((draft) => draft.id === submissionId);
  const deletion = useDeleteSubmission();

  function discardClip() {
    if (isDraft) {
      dispatchUploadAction({ type: 'cancelled', id: submissionId });
      onDiscarded();
    } else {
      deletion.mutate(submissionId, { onSuccess: onDiscarded });
    }
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Discard this clip?"
      message={
        isDraft
          ? 'It hasn’t been uploaded, so it won’t get a verdict. This can’t be undone.'
          : 'It leaves your History for good. Your XP and progress stay.'
      }
      confirmLabel="Discard clip"
      cancelLabel="Keep it"
      onConfirm={discardClip}
      isBusy={deletion.isPending}
      error={deletion.error}
    />
  );
}
