import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  type Draft,
  findUpload,
  reduceUploads,
  selectDrafts,
  type Upload,
  type UploadAction,
} from '../domain/upload';

interface UploadState {
  /** False until the signed-in user's drafts have been read from the phone. */
  isLoaded: boolean;
  uploads: Upload[];
  /** By submission id. An entry outlives its upload, because the server's thumbnail follows the analysis. */
  thumbnailUris: Record<string, string | undefined>;
}

export const useUploadStore = create<UploadState>(() => ({
  isLoaded: false,
  uploads: [],
  thumbnailUris: {},
}));

export function getUploads(): Upload[] {
  return useUploadStore.getState().uploads;
}

export function dispatchUploadAction(action: UploadAction): void {
  useUploadStore.setState({ uploads: reduceUploads(getUploads(), action) });
}

/** Re-renders on the progress of this upload only. */
export function useUpload(id: string): Upload | undefined {
  return useUploadStore((state) => findUpload(state.uploads, id));
}

/** Does not re-render on progress. */
export function useDrafts(): Draft[] {
  return useUploadStore(useShallow((state) => selectDrafts(state.uploads)));
}

/** The number of clips that exist only on this phone. */
export function useDraftCount(): number {
  return useDrafts().length;
}

/** The number of clips that the queue will send without the user's help. */
export function useWaitingUploadCount(): number {
  return useUploadStore(
    ({ uploads }) => uploads.filter(({ status }) => status === 'draft' || status === 'uploading').length,
  );
}
