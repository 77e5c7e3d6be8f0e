import { type QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { getApiErrorCode } from '@/infrastructure/http/apiError';

import { findListedSubmission, getDetailKey, updateListedSubmission } from './submissionCache';
import { fetchSubmission } from '../api/submissionsApi';
import { calculatePollIntervalMs, needsPolling } from '../domain/polling';

export function getSubmissionOptions(queryClient: QueryClient, id: string) {
  return queryOptions({
    queryKey: getDetailKey(id),
    queryFn: async ({ signal }) => {
      const submission = await fetchSubmission(id, signal);
      updateListedSubmission(queryClient, submission);
      return submission;
    },
    initialData: () => findListedSubmission(queryClient, id)?.submission,
    initialDataUpdatedAt: () => findListedSubmission(queryClient, id)?.updatedAt,
    refetchInterval: ({ state }) =>
      state.data && needsPolling(state.data) && getApiErrorCode(state.error) !== 'not_found'
        ? calculatePollIntervalMs(state.dataUpdateCount)
        : false,
  });
}

/** Starts from the list cache, and polls until the submission has its outcome and any playback copy. */
export function useSubmission(id: string, { isEnabled = true } = {}) {
  return useQuery({ ...getSubmissionOptions(useQueryClient(), id), enabled: isEnabled });
}
