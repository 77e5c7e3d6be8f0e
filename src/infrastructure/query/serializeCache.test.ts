import { dehydrate, hydrate, type QueryClient } from '@tanstack/react-query';

import { createQueryClient, persistOptions } from './queryClient';
import { MAX_CACHE_LENGTH, serializeCache } from './serializeCache';

function serializeClient(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, persistOptions.dehydrateOptions);
  return serializeCache({ buster: '', timestamp: 0, clientState });
}

function restoreClient(json: string) {
  const queryClient = createQueryClient();
  hydrate(queryClient, JSON.parse(json).clientState);
  return queryClient;
}

async function createClientWithFailedRefetch() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['lessons'], ['jab']);
  await queryClient.prefetchQuery({
    queryKey: ['lessons'],
    queryFn: () => Promise.reject({ headers: { Authorization: 'Bearer secret-token' } }),
    staleTime: 0,
    retry: false,
  });
  return queryClient;
}

test('keeps the data of a query whose refetch failed', async () => {
  const json = serializeClient(await createClientWithFailedRefetch());

  expect(restoreClient(json).getQueryData(['lessons'])).toEqual(['jab']);
});

test('leaves out the token of a failed request', async () => {
  expect(serializeClient(await createClientWithFailedRefetch())).not.toContain('secret-token');
});

test('drops the oldest query when the cache exceeds its limit', () => {
  const queryClient = createQueryClient();
  const largeValue = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['older'], largeValue, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], largeValue, { updatedAt: 2 });

  const restoredQueries = restoreClient(serializeClient(queryClient)).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([['newer']]);
});

test('keeps the first 5 pages of a paged list', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchInfiniteQuery({
    queryKey: ['history'],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
    pages: 8,
  });

  const restoredList = restoreClient(serializeClient(queryClient)).getQueryData(['history']);

  expect(restoredList).toMatchObject({ pages: [1, 2, 3, 4, 5] });
});
