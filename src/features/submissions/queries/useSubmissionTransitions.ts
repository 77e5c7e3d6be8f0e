import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Submission } from '@/infrastructure/http/api.gen';
import { describeApiError } from '@/shared/domain/describeApiError';
import { showToast } from '@/shared/ui/Toast';

import { storeSubmission } from './submissionCache';
import { cancelSubmission, retrySubmission } from '../api/submissionsApi';
import { findUpload } from '../domain/upload';
import { dispatchUploadAction, getUploads } from '../queue/uploadStore';

/** The queue handles a submission that it holds, even offline; the server handles any other. */
function useSubmissionTransition(
  type: 'cancelled' | 'retried',
  sendRequest: (id: string) => Promise<Submission>,
) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (submission) => storeSubmission(queryClient, submission),
    onError: (error) => showToast({ message: describeApiError(error) }),
  });

  function requestTransition(id: string, onSuccess?: () => void) {
    if (!findUpload(getUploads(), id)) return mutate(id, { onSuccess });
    dispatchUploadAction({ type, id });
    onSuccess?.();
  }

  return { requestTransition, isPending };
}

export function useCancelSubmission() {
  return useSubmissionTransition('cancelled', cancelSubmission);
}

export function useRetrySubmission() {
  return useSubmissionTransition('retried', retrySubmission);
}
