import type { FileStore, StoredFile } from '@/infrastructure/device/device';

async function describeFile(handle: FileSystemFileHandle): Promise<StoredFile> {
  return { name: handle.name, uri: URL.createObjectURL(await handle.getFile()) };
}

function ignoreNotFound(error: DOMException): void {
  if (error.name !== 'NotFoundError') throw error;
}

/** Stores files in the origin private file system. A temporary file is an object URL. */
export const browserFileStore: FileStore = {
  async copyFile(temporaryUri, name) {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(name, { create: true });
    const { body } = await fetch(temporaryUri);
    await body?.pipeTo(await handle.createWritable());
    return describeFile(handle);
  },

  async listFiles() {
    const directory = await navigator.storage.getDirectory();
    const handles = await Array.fromAsync(directory.values());
    return Promise.all(handles.filter((handle) => handle.kind === 'file').map(describeFile));
  },

  async openFile(name) {
    const directory = await navigator.storage.getDirectory();
    const file = await (await directory.getFileHandle(name)).getFile();
    return {
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => {},
    };
  },

  async deleteFile(name) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(name).catch(ignoreNotFound);
  },

  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

  // No object URL outlives its page.
  clearTemporaryFiles: () => {},
};
