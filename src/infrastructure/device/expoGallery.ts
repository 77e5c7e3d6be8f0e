import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Gallery, GalleryResult } from './device';

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

async function launchPicker(): Promise<GalleryResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const file = new File(asset.uri);
  if (!asset.duration) {
    file.delete();
    throw new Error(`pick clip: duration=${asset.duration}`);
  }
  return {
    status: 'picked',
    clip: { uri: asset.uri, durationSec: asset.duration / 1000, sizeBytes: file.size },
  };
}

export const expoGallery: Gallery = {
  // The system picker normally needs no permission, so none is requested beforehand.
  pickClip: () =>
    launchPicker().catch((error: unknown) => {
      if (isPermissionError(error)) return { status: 'denied' };
      throw error;
    }),
};
