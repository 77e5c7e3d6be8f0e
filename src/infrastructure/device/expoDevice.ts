import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Device } from './device';
import { expoFileCache } from './expoFileCache';
import { expoFileStore } from './expoFileStore';
import { expoGallery } from './expoGallery';
import { expoSecureStore } from './expoSecureStore';
import { ExpoViewfinder } from './ExpoViewfinder';
import { playExpoSound } from './playExpoSound';

const THUMBNAIL_QUALITY = 0.6;

async function requestCameraPermission(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

async function createThumbnail(videoUri: string, timeMs: number): Promise<string> {
  return (await getThumbnailAsync(videoUri, { time: timeMs, quality: THUMBNAIL_QUALITY })).uri;
}

export const expoDevice: Device = {
  secureStore: expoSecureStore,
  camera: { requestPermission: requestCameraPermission, Viewfinder: ExpoViewfinder },
  gallery: expoGallery,
  fileStore: expoFileStore,
  fileCache: expoFileCache,
  createThumbnail,
  playSound: playExpoSound,
  openSettings,
};
