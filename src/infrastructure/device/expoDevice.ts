import type { Device } from './device';
import { expoSecureStore } from './expoSecureStore';

export const expoDevice: Device = {
  secureStore: expoSecureStore,
};
