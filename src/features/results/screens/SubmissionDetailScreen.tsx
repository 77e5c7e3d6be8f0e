import { useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { deleteReplayFiles, ReplayPlayer, type ReplayPlayerHandle } from '@/features/replay';
import { useDeleteSubmission } from '@/features/submissions';
import { useDevice } from '@/infrastructure/device/DeviceContext';
import { navigateBack } from '@/navigation/navigateBack';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { ConfirmationSheet } from '@/shared/ui/ConfirmationSheet';
import { IconButton } from '@/shared/ui/IconButton';

import { CriterionList } from '../components/CriterionList';
import { GrowthCard } from '../components/GrowthCard';
import { SubmissionFallback } from '../components/SubmissionFallback';
import { SubmissionSummary } from '../components/SubmissionSummary';
import { TipCard } from '../components/TipCard';
import { useScoredSubmission } from '../queries/useScoredSubmission';

export function SubmissionDetailScreen() {
  const { criterionId: initialCriterionId } = useLocalSearchParams<{ criterionId?: string }>();
  const { fileCache } = useDevice();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const playerRef = useRef<ReplayPlayerHandle>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useDeleteSubmission();
  const { query, submission } = useScoredSubmission({ isEnabled: !deletion.isSuccess });
  if (!submission) return <SubmissionFallback title="Submission" query={query} />;

  const showMoment = (criterionId: string) => {
    playerRef.current?.seekToCriterion(criterionId);
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  };

  const deleteSubmission = () =>
    deletion.mutate(submission.id, {
      onSuccess: () => {
        deleteReplayFiles(fileCache, submission);
        setIsConfirmingDeletion(false);
        navigateBack();
      },
    });

  return (
    <StackScreenLayout
      title={submission.lessonTitle}
      headerAction={
        <IconButton icon={Trash2} label="Delete" size={22} onPress={() => setIsConfirmingDeletion(true)} />
      }
      media={<ReplayPlayer ref={playerRef} submission={submission} initialCriterionId={initialCriterionId} />}
      scrollRef={scrollRef}
    >
      <SubmissionSummary submission={submission} />
      <CriterionList criteria={submission.result.criterionResults} onSelect={showMoment} />
      <TipCard submission={submission} onSelect={showMoment} />
      <GrowthCard title="What it changed" result={submission.result} />
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        title="Delete this submission?"
        message="The clip and its result are removed for good, and leave your charts. You keep the XP and lesson progress you earned."
        confirmLabel="Delete submission"
        cancelLabel="Keep it"
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteSubmission}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </StackScreenLayout>
  );
}
