import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from './fileCache';

const directory = new Directory(Paths.cache, 'downloads');

function findFile(name: string): File | null {
  const file = new File(directory, name);
  return file.exists ? file : null;
}

/** Writes under a temporary name first, so that an interrupted write never leaves a partial file at `name`. */
async function writeAtomically(name: string, writeContent: (file: File) => unknown): Promise<string> {
  directory.create({ idempotent: true });
  const temporaryFile = new File(directory, `${randomUUID()}.part`);
  const file = new File(directory, name);
  await writeContent(temporaryFile);
  await temporaryFile.move(file, { overwrite: true });
  return file.uri;
}

export const expoFileCache: FileCache = {
  getUri: (name) => findFile(name)?.uri ?? null,
  downloadFile: (name, url) => writeAtomically(name, (file) => File.downloadFileAsync(url, file)),
  readText: async (name) => findFile(name)?.text() ?? null,
  async writeText(name, text) {
    await writeAtomically(name, (file) => file.write(text));
  },
  deleteFile: (name) => findFile(name)?.delete(),
  clearFiles() {
    if (directory.exists) directory.delete();
  },
};
