import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '@/config/environment';

import { serializeCache } from './serializeCache';
import { isTransientError } from '../http/apiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Whatever was seen stays readable offline.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once with `no_connection` instead of waiting unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A query opts out of the offline cache with `meta: { isPersisted: false }`. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeCache,
  }),
  maxAge: Infinity,
  buster: APP_VERSION,
  dehydrateOptions: {
    // The default would drop a query whose data is intact but whose last refetch failed.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
  },
};
