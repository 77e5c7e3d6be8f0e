import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read back an AsyncStorage value above 2 MB. */
export const MAX_CACHE_LENGTH = 1_500_000;

const MAX_PAGE_COUNT = 5;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** A request error holds the request's Authorization header, which belongs in the secure store only. */
function removeError(query: PersistedQuery): PersistedQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

/** Keeps the first pages of a paged list, so that a long list still fits. */
function truncatePages(query: PersistedQuery): PersistedQuery {
  if (query.queryType !== 'infinite') return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
  return { ...query, state: { ...query.state, data } };
}

/** Serialises the most recently updated queries that fit in MAX_CACHE_LENGTH characters. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(removeError)
    .map(truncatePages)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    queries.push(query);
    remainingLength -= queryLength;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
