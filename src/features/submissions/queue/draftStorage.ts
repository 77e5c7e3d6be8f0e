import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Clip, Device } from '@/infrastructure/device/device';

import { selectDrafts, type Upload } from '../domain/upload';

/** The stored format. A change to it needs a new `version` and a migration in `loadDrafts`. */
interface DraftIndex {
  version: 1;
  uploads: Exclude<Upload, { status: 'uploading' }>[];
}

export type DraftStorage = ReturnType<typeof createDraftStorage>;

/** A running upload is stored as a draft, so progress changes nothing and a restart resumes it. */
export function serializeIndex(uploads: Upload[]): string {
  return JSON.stringify({
    version: 1,
    uploads: uploads.map((upload) =>
      upload.status === 'uploading' ? { draft: upload.draft, status: 'draft' } : upload,
    ),
  } satisfies DraftIndex);
}

/** One user's drafts on the phone: an index in AsyncStorage, and a clip and a thumbnail file for each. */
export function createDraftStorage({ fileStore, createThumbnail }: Device, userId: string) {
  const indexKey = `drafts.${userId}`;
  const fileNamePrefix = `${userId}.`;
  const getClipName = (id: string) => `${fileNamePrefix}${id}.clip`;
  const getThumbnailName = (id: string) => `${fileNamePrefix}${id}.jpg`;

  async function deleteFilesExcept(keptNames: string[]): Promise<void> {
    for (const { name } of await fileStore.listFiles()) {
      if (name.startsWith(fileNamePrefix) && !keptNames.includes(name)) await fileStore.deleteFile(name);
    }
  }

  /** Reads the index, and deletes the user's files that it does not list. */
  async function loadDrafts() {
    const json = await AsyncStorage.getItem(indexKey);
    const uploads = json === null ? [] : (JSON.parse(json) as DraftIndex).uploads;
    const ids = selectDrafts(uploads).map((draft) => draft.id);
    await deleteFilesExcept([...ids.map(getClipName), ...ids.map(getThumbnailName)]);

    const files = await fileStore.listFiles();
    const findThumbnailUri = (id: string) => files.find((file) => file.name === getThumbnailName(id))?.uri;
    return { uploads, thumbnailUris: Object.fromEntries(ids.map((id) => [id, findThumbnailUri(id)])) };
  }

  /** Returns the thumbnail's URI. */
  async function saveThumbnail(id: string, clip: Clip): Promise<string> {
    const middleTimeMs = Math.round((clip.durationSec * 1000) / 2);
    const temporaryUri = await createThumbnail(clip.uri, middleTimeMs);
    const { uri } = await fileStore.copyFile(temporaryUri, getThumbnailName(id));
    fileStore.deleteTemporaryFile(temporaryUri);
    return uri;
  }

  async function deleteDrafts(): Promise<void> {
    await AsyncStorage.removeItem(indexKey);
    await deleteFilesExcept([]);
  }

  return {
    loadDrafts,
    deleteDrafts,
    saveIndex: (uploads: Upload[]) => AsyncStorage.setItem(indexKey, serializeIndex(uploads)),
    saveClip: (id: string, clip: Clip) => fileStore.copyFile(clip.uri, getClipName(id)),
    openClip: (id: string) => fileStore.openFile(getClipName(id)),
    deleteClip: (id: string) => fileStore.deleteFile(getClipName(id)),
    saveThumbnail,
    deleteThumbnail: (id: string) => fileStore.deleteFile(getThumbnailName(id)),
  };
}
