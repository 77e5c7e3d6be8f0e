import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from './device';

/** Where expo-camera, expo-image-picker and expo-video-thumbnails write, within the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'VideoThumbnails'] as const;

function openStoreDirectory(): Directory {
  const directory = new Directory(Paths.document, 'drafts');
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function clearTemporaryDirectory(name: (typeof TEMPORARY_DIRECTORY_NAMES)[number]): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

export const expoFileStore: FileStore = {
  async copyFile(temporaryUri, name) {
    const file = new File(openStoreDirectory(), name);
    await new File(temporaryUri).copy(file);
    return { name, uri: file.uri };
  },

  async listFiles() {
    const entries = openStoreDirectory().list();
    return entries.map(({ name, uri }) => ({ name, uri }));
  },

  async openFile(name) {
    const handle = new File(openStoreDirectory(), name).open(FileMode.ReadOnly);
    return {
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  deleteFile: async (name) => deleteIfExists(new File(openStoreDirectory(), name)),
  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
  clearTemporaryFiles: () => TEMPORARY_DIRECTORY_NAMES.forEach(clearTemporaryDirectory),
};
