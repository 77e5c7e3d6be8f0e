import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import { useDevice } from '@/infrastructure/device/DeviceContext';
import type { FileCache } from '@/infrastructure/device/fileCache';
import { persistOptions } from '@/infrastructure/query/queryClient';
import { loadSession, saveSession, setSession, useSessionStore } from '@/infrastructure/session/sessionStore';

function clearCachedData(queryClient: QueryClient, fileCache: FileCache): void {
  queryClient.removeQueries();
  void persistOptions.persister.removeClient();
  void Image.clearDiskCache();
  void fileCache.clearFiles();
}

/**
 * Restores the session from the secure store, saves each change to it, and clears the user's cached data
 * when it ends. Returns whether the restore has finished.
 */
export function useSessionLifecycle(): boolean {
  const { secureStore, fileCache } = useDevice();
  const queryClient = useQueryClient();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void loadSession(secureStore)
      .then(setSession)
      .finally(() => setIsRestored(true));

    return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
      void saveSession(secureStore, session);
      if (previousSession && !session) clearCachedData(queryClient, fileCache);
    });
  }, [secureStore, fileCache, queryClient]);

  return isRestored;
}
