import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';

import { showToast } from '@/shared/ui/Toast';

import { getDetailKey, invalidateProgress } from './submissionCache';
import { useOutcomeListener } from './useOutcomeListener';
import { useServerEvents } from './useServerEvents';
import type { SubmissionSummary } from '../domain/submissionSummary';
import { useUploadQueue } from '../queue/useUploadQueue';

function showOutcomeToast({ id, lessonTitle, status }: SubmissionSummary): void {
  if (status === 'done') {
    showToast({
      message: `${lessonTitle}: your verdict is in`,
      action: { label: 'See result', onPress: () => router.push(`/submission/${id}/result`) },
    });
  }
  if (status === 'failed') {
    showToast({
      message: `${lessonTitle}: no verdict this time`,
      action: { label: 'See why', onPress: () => router.push(`/submission/${id}/progress`) },
    });
  }
}

/** Carries the signed-in user's submissions to their outcome, whichever screen is open. Call it once. */
export function useSubmissionSync(): void {
  const queryClient = useQueryClient();
  const pathname = usePathname();
  useUploadQueue();
  useServerEvents();
  useOutcomeListener((submission) => {
    const queryKey = getDetailKey(submission.id);
    // A refetch of the list can bring the outcome before the submission's own query has it.
    if (queryClient.getQueryData<SubmissionSummary>(queryKey)?.status !== submission.status) {
      void queryClient.invalidateQueries({ queryKey });
    }
    if (submission.status === 'done') invalidateProgress(queryClient);
    if (!pathname.includes(submission.id)) showOutcomeToast(submission);
  });
}
