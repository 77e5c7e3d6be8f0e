import type { FileCache } from '@/infrastructure/device/fileCache';

export function createFakeFileCache(): FileCache {
  const contents = new Map<string, string>();
  const buildUri = (name: string) => `file:///cache/downloads/${name}`;
  return {
    getUri: (name) => (contents.has(name) ? buildUri(name) : null),
    downloadFile: jest.fn(async (name, url) => {
      contents.set(name, url);
      return buildUri(name);
    }),
    readText: async (name) => contents.get(name) ?? null,
    writeText: async (name, text) => void contents.set(name, text),
    deleteFile: (name) => void contents.delete(name),
    clearFiles: () => contents.clear(),
  };
}
