import { createCacheFile } from '@test/createCacheFile';

import { expoFileStore } from './expoFileStore';

afterEach(() => expoFileStore.deleteFile('draft.clip'));

test('lists a copied file under the document directory', async () => {
  await expoFileStore.copyFile(createCacheFile('Camera/clip.mov').uri, 'draft.clip');

  expect(await expoFileStore.listFiles()).toEqual([
    { name: 'draft.clip', uri: expect.stringContaining('/document/drafts/draft.clip') },
  ]);
});

test('reads a byte range', async () => {
  await expoFileStore.copyFile(createCacheFile('Camera/clip.mov', [10, 11, 12, 13, 14]).uri, 'draft.clip');
  const file = await expoFileStore.openFile('draft.clip');

  expect([...(await file.readBytes(2, 2))]).toEqual([12, 13]);
});

test('deletes a stored file', async () => {
  await expoFileStore.copyFile(createCacheFile('Camera/clip.mov').uri, 'draft.clip');

  await expoFileStore.deleteFile('draft.clip');

  expect(await expoFileStore.listFiles()).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(expoFileStore.deleteFile('missing.clip')).resolves.toBeUndefined();
});

test('clears recordings and picks, but no other cached file', () => {
  const files = ['Camera/a.mov', 'ImagePicker/b.mp4', 'downloads/c.mp4'].map((path) => createCacheFile(path));

  expoFileStore.clearTemporaryFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
