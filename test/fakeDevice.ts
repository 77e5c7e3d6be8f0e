import { useEffect, useImperativeHandle } from 'react';

import type {
  Camera,
  Clip,
  Device,
  FileStore,
  Recorder,
  SecureStore,
  ViewfinderProps,
} from '@/infrastructure/device/device';

import { createFakeFileCache } from './fakeFileCache';

export function buildClip(overrides: Partial<Clip> = {}): Clip {
  return { uri: 'file:///cache/clip.mp4', durationSec: 8, sizeBytes: 2_000_000, ...overrides };
}

function createFakeSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function recordOnTimers(maxDurationSec: number, stopSignal: AbortSignal): Promise<Clip> {
  const startTimeMs = Date.now();
  return new Promise((resolve) => {
    const finishClip = () => resolve(buildClip({ durationSec: (Date.now() - startTimeMs) / 1000 }));
    setTimeout(finishClip, maxDurationSec * 1000);
    stopSignal.addEventListener('abort', finishClip);
  });
}

/** A camera with permission that is ready at once. */
export function createFakeCamera(recordClip: Recorder['recordClip'] = recordOnTimers): Camera {
  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ recordClip }));
    useEffect(onReady, [onReady]);
    return null;
  }
  return { requestPermission: jest.fn(async () => true), Viewfinder };
}

export function createFakeFileStore(): FileStore {
  const names = new Set<string>();
  const describeFile = (name: string) => ({ name, uri: `file:///documents/${name}` });
  return {
    copyFile: jest.fn(async (_, name) => {
      names.add(name);
      return describeFile(name);
    }),
    listFiles: async () => [...names].map(describeFile),
    openFile: async (name) => {
      if (!names.has(name)) throw new Error(`openFile: no file with name=${name}`);
      return { readBytes: async (_, length) => new Uint8Array(length), close: () => {} };
    },
    deleteFile: async (name) => void names.delete(name),
    deleteTemporaryFile: jest.fn(),
    clearTemporaryFiles: jest.fn(),
  };
}

export function createFakeDevice(overrides: Partial<Device> = {}): Device {
  return {
    secureStore: createFakeSecureStore(),
    camera: createFakeCamera(),
    gallery: { pickClip: async () => ({ status: 'picked', clip: buildClip() }) },
    fileStore: createFakeFileStore(),
    fileCache: createFakeFileCache(),
    createThumbnail: async () => 'file:///cache/thumbnail.jpg',
    playSound: jest.fn(),
    openSettings: jest.fn(),
    ...overrides,
  };
}
