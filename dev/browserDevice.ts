import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';

import type { Device, SoundName } from '@/infrastructure/device/device';
import { SOUND_ASSETS } from '@/infrastructure/device/soundAssets';

import { browserFileCache } from './browserFileCache';
import { browserFileStore } from './browserFileStore';
import { browserGallery } from './browserGallery';
import { hasPermission, openBrowserSettings } from './browserPermissions';
import { createBrowserThumbnail } from './browserVideo';
import { BrowserViewfinder } from './BrowserViewfinder';

async function playSound(name: SoundName): Promise<void> {
  // Unlike a phone, a browser loads the file over the network.
  if (navigator.onLine) await new Audio(Asset.fromModule(SOUND_ASSETS[name]).uri).play();
}

/** Stand-ins for the parts of a phone that a browser lacks. */
export const browserDevice: Device = {
  secureStore: AsyncStorage,
  camera: { requestPermission: async () => hasPermission('camera'), Viewfinder: BrowserViewfinder },
  gallery: browserGallery,
  fileStore: browserFileStore,
  fileCache: browserFileCache,
  createThumbnail: createBrowserThumbnail,
  playSound,
  openSettings: openBrowserSettings,
};
