import { useUploadStore } from './uploadStore';
import { useDraftStorage } from './useDraftStorage';

/** Returns a function that stops the user's uploads and deletes their drafts and thumbnails from the phone. */
export function useDiscardDrafts(): () => Promise<void> {
  const storage = useDraftStorage();
  return () => {
    useUploadStore.setState({ uploads: [], thumbnailUris: {} });
    return storage.deleteDrafts();
  };
}
