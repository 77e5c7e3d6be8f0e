import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Submission, SubmissionList } from '@/infrastructure/http/api.gen';
import { queryKeys } from '@/infrastructure/query/queryKeys';

import type { SubmissionFilters } from '../api/submissionsApi';
import { compareNewestFirst, matchesFilters } from '../domain/submissionSummary';

export const LIST_KEY_PREFIX = [...queryKeys.submissions, 'list'];
export const DETAIL_KEY_PREFIX = [...queryKeys.submissions, 'detail'];

export function getListKey(filters: SubmissionFilters) {
  return [...LIST_KEY_PREFIX, filters];
}

export function getDetailKey(id: string) {
  return [...DETAIL_KEY_PREFIX, id];
}

function getCachedLists(queryClient: QueryClient) {
  const entries = queryClient.getQueriesData<InfiniteData<SubmissionList>>({ queryKey: LIST_KEY_PREFIX });
  return entries.flatMap(([queryKey, data]) => {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    return data ? [{ filters: queryKey.at(-1) as SubmissionFilters, data, updatedAt }] : [];
  });
}

/** Edits the cached lists in place, because invalidating one would refetch every page that it holds. */
function updateLists(
  queryClient: QueryClient,
  updatePages: (pages: SubmissionList[], filters: SubmissionFilters) => SubmissionList[],
): void {
  for (const { filters, data, updatedAt } of getCachedLists(queryClient)) {
    const pages = updatePages(data.pages, filters);
    queryClient.setQueryData(getListKey(filters), { ...data, pages }, { updatedAt });
  }
}

function removeItem(pages: SubmissionList[], id: string): SubmissionList[] {
  return pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
}

/** Leaves out a submission that belongs on a page that is not loaded. */
function upsertItem(pages: SubmissionList[], submission: Submission): SubmissionList[] {
  const pageIndex = pages.findIndex(
    (page) =>
      page.nextCursor === null || page.items.some((item) => compareNewestFirst(submission, item) <= 0),
  );
  return removeItem(pages, submission.id).map((page, index) =>
    index === pageIndex ? { ...page, items: [submission, ...page.items].sort(compareNewestFirst) } : page,
  );
}

export function updateListedSubmission(queryClient: QueryClient, submission: Submission): void {
  updateLists(queryClient, (pages, filters) =>
    matchesFilters(submission, filters) ? upsertItem(pages, submission) : pages,
  );
}

/** Also drops every query whose key contains `id`, such as the pose track. */
export function removeSubmission(queryClient: QueryClient, id: string): void {
  updateLists(queryClient, (pages) => removeItem(pages, id));
  queryClient.removeQueries({ predicate: (query) => query.queryKey.includes(id) });
  invalidateProgress(queryClient);
}

export function storeSubmission(queryClient: QueryClient, submission: Submission): void {
  queryClient.setQueryData(getDetailKey(submission.id), submission);
  updateListedSubmission(queryClient, submission);
}

export function findListedSubmission(queryClient: QueryClient, id: string) {
  for (const { data, updatedAt } of getCachedLists(queryClient)) {
    const submission = data.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (submission) return { submission, updatedAt };
  }
  return undefined;
}

/** Refetches what a new or deleted verdict changes. */
export function invalidateProgress(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.profile, queryKeys.stats, queryKeys.lessons]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
