import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '@/infrastructure/device/DeviceContext';
import type { Submission } from '@/infrastructure/http/api.gen';
import { getSession } from '@/infrastructure/session/sessionStore';

import { persistUploads } from './persistUploads';
import { startUploadQueue } from './startUploadQueue';
import { useDraftStorage } from './useDraftStorage';
import { storeSubmission } from '../queries/submissionCache';

export function useUploadQueue(): void {
  const { fileStore } = useDevice();
  const queryClient = useQueryClient();
  const storage = useDraftStorage();

  useEffect(() => fileStore.clearTemporaryFiles(), [fileStore]);
  useEffect(() => persistUploads(storage), [storage]);
  useEffect(() => {
    function cacheSubmission(submission: Submission) {
      // A response can arrive after sign-out has cleared the cache.
      if (submission.userId === getSession()?.userId) storeSubmission(queryClient, submission);
    }
    return startUploadQueue({ storage, onSubmission: cacheSubmission });
  }, [queryClient, storage]);
}
