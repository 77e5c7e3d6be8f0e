import { isBefore } from 'date-fns/isBefore';
import { useEffect } from 'react';

import { useSubmissionList } from '@/features/submissions';

import { isScored, type ScoredSubmission } from '../domain/scoredSubmission';

/** The scored attempts at the same lesson before `submission`, newest first. Loads pages until it has one. */
export function useEarlierAttempts(submission: ScoredSubmission) {
  const query = useSubmissionList({ lessonId: submission.lessonId });
  const { data = [], hasNextPage, isFetching, isError, isPaused, fetchNextPage } = query;
  const attempts = data.filter(isScored).filter(({ createdAt }) => isBefore(createdAt, submission.createdAt));
  const isSearching = attempts.length === 0 && (query.isPending || hasNextPage) && !isError && !isPaused;

  useEffect(() => {
    if (isSearching && !isFetching) void fetchNextPage();
  }, [isSearching, isFetching, fetchNextPage, data.length]);

  return { attempts, isSearching, query };
}
