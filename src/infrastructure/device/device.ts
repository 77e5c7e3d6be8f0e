import type { ComponentType, Ref } from 'react';

import type { FileCache } from './fileCache';

/** Encrypted key-value storage. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A video in a temporary file. Its receiver deletes it with `FileStore.deleteTemporaryFile`. */
export interface Clip {
  uri: string;
  durationSec: number;
  sizeBytes: number;
}

export type CameraFacing = 'front' | 'back';

/** The clockwise rotation, in degrees, that makes content on the screen upright for the viewer. */
export type UprightRotation = 0 | 90 | 180 | 270;

export interface Recorder {
  /** Records until `maxDurationSec` has passed or `stopSignal` aborts, and returns the clip in both cases. */
  recordClip(maxDurationSec: number, stopSignal: AbortSignal): Promise<Clip>;
}

export interface ViewfinderProps {
  ref: Ref<Recorder>;
  facing: CameraFacing;
  onReady: () => void;
  onError: () => void;
  onRotationChange: (rotation: UprightRotation) => void;
}

export interface Camera {
  /** Returns whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type GalleryResult = { status: 'picked'; clip: Clip } | { status: 'cancelled' } | { status: 'denied' };

export interface Gallery {
  /** Stays pending while a video downloads from cloud storage, and rejects when it cannot be read. */
  pickClip(): Promise<GalleryResult>;
}

export interface ReadableFile {
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface StoredFile {
  name: string;
  /** Valid until the app restarts. */
  uri: string;
}

/** Named files that survive a restart, and the clean-up of temporary ones. */
export interface FileStore {
  copyFile(temporaryUri: string, name: string): Promise<StoredFile>;
  listFiles(): Promise<StoredFile[]>;
  openFile(name: string): Promise<ReadableFile>;
  /** Ignores a missing file. */
  deleteFile(name: string): Promise<void>;
  /** Ignores a missing file. */
  deleteTemporaryFile(uri: string): void;
  /** Deletes every temporary clip and thumbnail, such as those that a killed process left behind. */
  clearTemporaryFiles(): void;
}

export type SoundName = 'countdown' | 'start' | 'stop';

/** The parts of the phone that the app reaches through an adapter. */
export interface Device {
  secureStore: SecureStore;
  camera: Camera;
  gallery: Gallery;
  fileStore: FileStore;
  fileCache: FileCache;
  /** Writes the frame at `timeMs` to a temporary image file, and returns its URI. */
  createThumbnail(videoUri: string, timeMs: number): Promise<string>;
  /** Plays over the user's music, also in silent mode. */
  playSound(name: SoundName): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
