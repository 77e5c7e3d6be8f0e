import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getApiErrorCode } from '@/infrastructure/http/apiError';

import { removeSubmission } from './submissionCache';
import { deleteSubmission } from '../api/submissionsApi';
import { useDraftStorage } from '../queue/useDraftStorage';

function ignoreNotFound(error: unknown): void {
  if (getApiErrorCode(error) !== 'not_found') throw error;
}

/** `mutate` takes the submission id. */
export function useDeleteSubmission() {
  const queryClient = useQueryClient();
  const storage = useDraftStorage();
  return useMutation({
    mutationFn: (id: string) => deleteSubmission(id).catch(ignoreNotFound),
    onSuccess: (_, id) => {
      removeSubmission(queryClient, id);
      void storage.deleteThumbnail(id);
    },
  });
}
