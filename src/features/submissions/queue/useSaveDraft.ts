import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Clip } from '@/infrastructure/device/device';
import type { Lesson, SubmissionSource } from '@/infrastructure/http/api.gen';

import type { DraftStorage } from './draftStorage';
import { dispatchUploadAction, getUploads, useUploadStore } from './uploadStore';
import { useDraftStorage } from './useDraftStorage';
import { type Draft, reduceUploads } from '../domain/upload';

interface DraftRequest {
  clip: Clip;
  source: SubmissionSource;
  lesson: Pick<Lesson, 'id' | 'title'>;
}

/** Resolves once the draft would survive a restart. The upload queue then sends it. */
export async function saveDraft(
  storage: DraftStorage,
  { clip, source, lesson }: DraftRequest,
): Promise<Draft> {
  // Writing an index that was never read would drop the stored drafts.
  if (!useUploadStore.getState().isLoaded) throw new Error('saveDraft: isLoaded=false');

  const draft: Draft = {
    id: randomUUID(),
    lessonId: lesson.id,
    lessonTitle: lesson.title,
    source,
    durationSec: clip.durationSec,
    sizeBytes: clip.sizeBytes,
    createdAt: new Date().toISOString(),
  };
  const [thumbnailUri] = await Promise.all([
    // The server decodes more formats than the phone, so a draft without a thumbnail is still sent.
    storage.saveThumbnail(draft.id, clip).catch(() => undefined),
    storage.saveClip(draft.id, clip),
  ]);
  const action = { type: 'added', draft } as const;
  await storage.saveIndex(reduceUploads(getUploads(), action));

  useUploadStore.setState((state) => ({
    thumbnailUris: { ...state.thumbnailUris, [draft.id]: thumbnailUri },
  }));
  dispatchUploadAction(action);
  return draft;
}

export function useSaveDraft() {
  const storage = useDraftStorage();
  return useMutation({ mutationFn: (request: DraftRequest) => saveDraft(storage, request) });
}
