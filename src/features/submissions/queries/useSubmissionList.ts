import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import type { Submission, SubmissionList } from '@/infrastructure/http/api.gen';

import { getListKey } from './submissionCache';
import { fetchSubmissions, type SubmissionFilters } from '../api/submissionsApi';

function flattenPages({ pages }: InfiniteData<SubmissionList>): Submission[] {
  return pages.flatMap((page) => page.items);
}

/** `data` holds the submissions of every loaded page, newest first. */
export function useSubmissionList(filters: SubmissionFilters = {}) {
  return useInfiniteQuery({
    queryKey: getListKey(filters),
    queryFn: ({ pageParam }) => fetchSubmissions(filters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
