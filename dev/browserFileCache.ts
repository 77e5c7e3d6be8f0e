import type { FileCache } from '@/infrastructure/device/fileCache';

const blobs = new Map<string, { blob: Blob; uri: string }>();

function storeBlob(name: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(name, { blob, uri });
  return uri;
}

/** Holds its files in memory until the page reloads. */
export const browserFileCache: FileCache = {
  getUri: (name) => blobs.get(name)?.uri ?? null,
  async downloadFile(name, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`downloadFile: name=${name} status=${response.status}`);
    return storeBlob(name, await response.blob());
  },
  readText: async (name) => blobs.get(name)?.blob.text() ?? null,
  writeText: async (name, text) => void storeBlob(name, new Blob([text])),
  deleteFile: (name) => void blobs.delete(name),
  clearFiles: () => blobs.clear(),
};
