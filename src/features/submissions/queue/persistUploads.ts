import { type DraftStorage, serializeIndex } from './draftStorage';
import { useUploadStore } from './uploadStore';
import { selectDrafts, type Upload } from '../domain/upload';

/** The index is written first, so a crash leaves an unlisted file and never a draft without its clip. */
async function saveChanges(
  storage: DraftStorage,
  uploads: Upload[],
  previousUploads: Upload[],
): Promise<void> {
  if (serializeIndex(uploads) === serializeIndex(previousUploads)) return;
  await storage.saveIndex(uploads);
  const drafts = selectDrafts(uploads);
  for (const draft of selectDrafts(previousUploads)) {
    if (!drafts.includes(draft)) await storage.deleteClip(draft.id);
  }
}

/** Fills the store from `storage` and saves each later change. The returned function empties only the store. */
export function persistUploads(storage: DraftStorage): () => void {
  let isStopped = false;
  void storage.loadDrafts().then((storedState) => {
    if (!isStopped) useUploadStore.setState({ ...storedState, isLoaded: true });
  });
  const unsubscribeFromStore = useUploadStore.subscribe((state, previousState) => {
    if (previousState.isLoaded) void saveChanges(storage, state.uploads, previousState.uploads);
  });

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    useUploadStore.setState(useUploadStore.getInitialState());
  };
}
