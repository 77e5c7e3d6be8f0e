import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getSubmissionOptions } from './useSubmission';
import { useSubmissionList } from './useSubmissionList';
import {
  applyUploadState,
  isPending,
  type SubmissionSummary,
  summariseDraft,
} from '../domain/submissionSummary';
import { useUploadStore } from '../queue/uploadStore';

/** Polls every pending submission, and calls `onOutcome` once when one of them stops being pending. */
export function useOutcomeListener(onOutcome: (submission: SubmissionSummary) => void): void {
  const queryClient = useQueryClient();
  const submissions = useSubmissionList().data;
  const pendingIds = useRef(new Set<string>());

  useQueries({
    queries: (submissions ?? []).filter(isPending).map(({ id }) => getSubmissionOptions(queryClient, id)),
    // Each response updates the list, so the results themselves need no render.
    combine: () => null,
  });

  const trackStatus = useEffectEvent((submission: SubmissionSummary) => {
    if (isPending(submission)) pendingIds.current.add(submission.id);
    else if (pendingIds.current.delete(submission.id)) onOutcome(submission);
  });

  useEffect(() => {
    function trackStatuses() {
      const { uploads } = useUploadStore.getState();
      for (const upload of uploads) trackStatus(applyUploadState(summariseDraft(upload.draft), upload));
      for (const submission of submissions ?? []) {
        if (!uploads.some(({ draft }) => draft.id === submission.id)) trackStatus(submission);
      }
    }
    trackStatuses();
    return useUploadStore.subscribe(trackStatuses);
  }, [submissions]);
}
