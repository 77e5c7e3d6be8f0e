import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Submission } from '@/infrastructure/http/api.gen';
import { describeApiError } from '@/shared/domain/describeApiError';
import { showToast } from '@/shared/ui/Toast';

import { storeSubmission } from './submissionCache';
import { cancelSubmission, retrySubmission } from '../api/submissionsApi';
import { findUpload } from '../domain/upload';
import { dispatchUploadAction, getUploads } from '../queue/uploadStore';

/** The queue handles a submission that it holds, even offline; the server handles any other. */
function useTransitionMutation(
  type: 'cancelled' | 'retried',
  sendRequest: (id: string) => Promise<Submission>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (id: string) => {
      if (findUpload(getUploads(), id)) dispatchUploadAction({ type, id });
      else storeSubmission(queryClient, await sendRequest(id));
    },
    onError: (error) => showToast({ message: describeApiError(error) }),
  });
}

export function useCancelSubmission() {
  return useTransitionMutation('cancelled', cancelSubmission);
}

export function useRetrySubmission() {
  return useTransitionMutation('retried', retrySubmission);
}
