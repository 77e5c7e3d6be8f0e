import { launchImageLibraryAsync } from 'expo-image-picker';

import { createCacheFile } from '@test/createCacheFile';

import { expoGallery } from './expoGallery';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibraryAsync);

function offerVideo(durationMs: number | null) {
  const file = createCacheFile('ImagePicker/clip.mov');
  launchPicker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, duration: durationMs, width: 720, height: 1280 }],
  });
  return file;
}

test('returns the duration in seconds and the size of the file', async () => {
  const { uri } = offerVideo(8500);

  expect(await expoGallery.pickClip()).toEqual({
    status: 'picked',
    clip: { uri, durationSec: 8.5, sizeBytes: 5 },
  });
});

test('lets the picker download a video from iCloud', async () => {
  offerVideo(8500);

  await expoGallery.pickClip();

  expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['videos'], shouldDownloadFromNetwork: true });
});

test('reports a dismissed picker', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoGallery.pickClip()).toEqual({ status: 'cancelled' });
});

test('reports a refused permission', async () => {
  launchPicker.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

  expect(await expoGallery.pickClip()).toEqual({ status: 'denied' });
});

test('rejects when the download fails', async () => {
  launchPicker.mockRejectedValue(
    Object.assign(new Error('download failed'), { code: 'ERR_FAILED_TO_READ_VIDEO' }),
  );

  await expect(expoGallery.pickClip()).rejects.toThrow('download failed');
});

test('rejects and deletes a video without a duration', async () => {
  const file = offerVideo(null);

  await expect(expoGallery.pickClip()).rejects.toThrow('duration=null');
  expect(file.exists).toBe(false);
});
