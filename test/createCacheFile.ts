import { File, Paths } from 'expo-file-system';

/** Writes a file into the cache directory of expo-file-system's in-memory mock. */
export function createCacheFile(path: string, bytes = [1, 2, 3, 4, 5]): File {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ idempotent: true });
  file.write(new Uint8Array(bytes));
  return file;
}
