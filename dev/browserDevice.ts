import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '@/infrastructure/device/device';

/** Stand-ins for the parts of a phone that a browser lacks. */
export const browserDevice: Device = {
  secureStore: AsyncStorage,
};
