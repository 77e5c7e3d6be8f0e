import { ExpoRoot } from 'expo-router';

import type { Device } from '@/infrastructure/device/device';
import { DeviceContext } from '@/infrastructure/device/DeviceContext';

const routes = require.context('./app');

/** The whole app. Each entry point passes in the adapters of the device that it runs on. */
export function Root({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
