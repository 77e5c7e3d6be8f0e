import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { useSaveDraft } from '@/features/submissions';
import type { Clip } from '@/infrastructure/device/device';
import type { Lesson, SubmissionSource } from '@/infrastructure/http/api.gen';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { ButtonRow } from '@/shared/ui/ButtonRow';
import { ConfirmationSheet } from '@/shared/ui/ConfirmationSheet';
import { InlineError } from '@/shared/ui/InlineError';
import { Text } from '@/shared/ui/Text';

import { ClipPlayer } from './ClipPlayer';
import { useBackOverride } from '../hooks/useBackOverride';

interface PreviewStepProps {
  lesson: Lesson;
  clip: Clip;
  source: SubmissionSource;
  onRetake: () => void;
  onDiscard: () => void;
}

export function PreviewStep({ lesson, clip, source, onRetake, onDiscard }: PreviewStepProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const saving = useSaveDraft();
  const isSubmitted = saving.isPending || saving.isSuccess;

  useBackOverride(() => {
    if (isSubmitted) return;
    // A picked clip is still in the gallery, but a recording exists nowhere else.
    if (source === 'record') setIsConfirmingDiscard(true);
    else onDiscard();
  });

  function submitClip() {
    saving.mutate(
      { clip, source, lesson },
      { onSuccess: ({ id }) => router.replace(`/submission/${id}/progress`) },
    );
  }

  return (
    <StackScreenLayout
      title="Check your clip"
      hasServerData={false}
      footer={
        <>
          {saving.isError && (
            <InlineError message="We couldn’t save the clip. Free up some storage and try again." />
          )}
          <ButtonRow>
            <Button
              label="Retake"
              icon={RotateCcw}
              variant="secondary"
              isDisabled={isSubmitted}
              onPress={onRetake}
            />
            <Button label="Submit" icon={Check} isBusy={isSubmitted} onPress={submitClip} />
          </ButtonRow>
        </>
      }
    >
      <ClipPlayer clip={clip} />
      <Text color="textSecondary" align="center">
        Check that you’re side-on, and in frame from head to toe for every rep.
      </Text>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title="Discard this recording?"
        message="You haven’t submitted it, and it isn’t saved anywhere else."
        confirmLabel="Discard recording"
        cancelLabel="Keep it"
        onConfirm={onDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </StackScreenLayout>
  );
}
