import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ServerEvent, Submission } from '@/infrastructure/http/api.gen';
import { subscribeToServerEvents } from '@/infrastructure/realtime/subscribeToServerEvents';
import { useSessionStore } from '@/infrastructure/session/sessionStore';

import {
  DETAIL_KEY_PREFIX,
  findListedSubmission,
  invalidateProgress,
  LIST_KEY_PREFIX,
  removeSubmission,
} from './submissionCache';
import { getSubmissionOptions } from './useSubmission';
import { needsPolling } from '../domain/polling';

async function refetchSubmission(queryClient: QueryClient, id: string): Promise<void> {
  const options = getSubmissionOptions(queryClient, id);
  // A read that started before the change would return the old state.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery({ ...options, staleTime: 0 });
}

/** Catches up on the events that were sent while the socket was closed. */
function refetchMissedChanges(queryClient: QueryClient): void {
  invalidateProgress(queryClient);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY_PREFIX });
  void queryClient.invalidateQueries({
    queryKey: DETAIL_KEY_PREFIX,
    predicate: ({ state }) => state.data !== undefined && needsPolling(state.data as Submission),
  });
}

function applyServerEvent(queryClient: QueryClient, { type, submissionId, status }: ServerEvent): void {
  if (type === 'ready') refetchMissedChanges(queryClient);
  if (!submissionId) return;
  // useOutcomeListener reports only the verdict of a submission that it has seen pending.
  if (status === 'done' && !findListedSubmission(queryClient, submissionId)) invalidateProgress(queryClient);
  if (type === 'submission_changed') void refetchSubmission(queryClient, submissionId);
  if (type === 'submission_deleted') removeSubmission(queryClient, submissionId);
}

/** Applies the changes that the server pushes to the query cache. */
export function useServerEvents(): void {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  useEffect(() => {
    if (token) return subscribeToServerEvents(token, (event) => applyServerEvent(queryClient, event));
  }, [queryClient, token]);
}
