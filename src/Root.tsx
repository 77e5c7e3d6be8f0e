import { ExpoRoot } from 'expo-router';

import type { Device } from '@/infrastructure/device/device';
import { DeviceContext } from '@/infrastructure/device/DeviceContext';
import { ThemeProvider } from '@/theme';

const routes = require.context('./app');

/** The whole app. Each entry point passes in the adapters of the device that it runs on. */
export function Root({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <ThemeProvider>
        <ExpoRoot context={routes} />
      </ThemeProvider>
    </DeviceContext>
  );
}
