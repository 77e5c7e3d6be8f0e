import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CameraFacing } from '@/infrastructure/device/device';

export interface RecordingSettings {
  facing: CameraFacing;
  countdownSec: number;
  clipLengthSec: number;
}

const OPTIONS: { [Name in keyof RecordingSettings]: RecordingSettings[Name][] } = {
  facing: ['front', 'back'],
  countdownSec: [3, 5, 10],
  clipLengthSec: [5, 10, 15],
};

/** Remembered on the phone. The front camera is the default because it lets someone alone see their framing. */
export const useRecordingSettings = create<RecordingSettings>()(
  persist((): RecordingSettings => ({ facing: 'front', countdownSec: 5, clipLengthSec: 10 }), {
    name: 'recording-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Advances a setting to its next option, and from the last to the first. */
export function cycleSetting<Name extends keyof RecordingSettings>(name: Name): void {
  const options = OPTIONS[name];
  useRecordingSettings.setState((settings) => ({
    [name]: options[(options.indexOf(settings[name]) + 1) % options.length],
  }));
}
