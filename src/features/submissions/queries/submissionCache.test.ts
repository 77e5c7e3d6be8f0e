import type { InfiniteData } from '@tanstack/react-query';

import type { SubmissionList } from '@/infrastructure/http/api.gen';
import { createQueryClient } from '@/infrastructure/query/queryClient';
import { buildSubmission, buildSubmissionList } from '@test/factories/submission';

import { getListKey, removeSubmission, storeSubmission } from './submissionCache';
import type { SubmissionFilters } from '../api/submissionsApi';

function buildSubmissionOnDay(day: number) {
  return buildSubmission({ id: `day-${day}`, createdAt: `2027-01-0${day}T12:00:00Z` });
}

/** Caches two pages of a longer list: days 8 and 6, then days 4 and 2. */
function cacheList(filters: SubmissionFilters = {}) {
  const queryClient = createQueryClient();
  const pages = [
    buildSubmissionList([8, 6].map(buildSubmissionOnDay), 'cursor-1'),
    buildSubmissionList([4, 2].map(buildSubmissionOnDay), 'cursor-2'),
  ];
  queryClient.setQueryData(getListKey(filters), { pages, pageParams: [null, 'cursor-1'] });

  function listIds() {
    const data = queryClient.getQueryData<InfiniteData<SubmissionList>>(getListKey(filters));
    return data?.pages.flatMap((page) => page.items.map(({ id }) => id));
  }
  return { queryClient, listIds };
}

test.each([
  ['puts a new submission first', 9, ['day-9', 'day-8', 'day-6', 'day-4', 'day-2']],
  ['lists a changed submission once', 4, ['day-8', 'day-6', 'day-4', 'day-2']],
  ['leaves an older submission to the page that is not loaded', 1, ['day-8', 'day-6', 'day-4', 'day-2']],
])('%s', (_, day, expectedIds) => {
  const { queryClient, listIds } = cacheList();

  storeSubmission(queryClient, buildSubmissionOnDay(day));

  expect(listIds()).toEqual(expectedIds);
});

test('keeps a submission out of a list whose filter it fails', () => {
  const { queryClient, listIds } = cacheList({ lessonId: 'jab' });

  storeSubmission(queryClient, { ...buildSubmissionOnDay(9), lessonId: 'cross' });

  expect(listIds()).not.toContain('day-9');
});

test('removes a deleted submission from its page', () => {
  const { queryClient, listIds } = cacheList();

  removeSubmission(queryClient, 'day-4');

  expect(listIds()).toEqual(['day-8', 'day-6', 'day-2']);
});
