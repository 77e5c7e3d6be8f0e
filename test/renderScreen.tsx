import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import type { Device } from '@/infrastructure/device/device';
import { DeviceContext } from '@/infrastructure/device/DeviceContext';
import type { UserProfile } from '@/infrastructure/http/api.gen';
import { createQueryClient } from '@/infrastructure/query/queryClient';
import { queryKeys } from '@/infrastructure/query/queryKeys';
import { setSession } from '@/infrastructure/session/sessionStore';
import { hideToast, ToastHost } from '@/shared/ui/Toast';

import { buildProfile } from './factories/profile';
import { createFakeDevice } from './fakeDevice';

interface RenderOptions {
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
  /** The signed-in user, or null for none. */
  profile?: UserProfile | null;
  device?: Device;
}

/**
 * Renders `Screen` as the first route of a real router, with fake timers. Every other path is a blank
 * screen, so `getPathname()` of the returned value tells where the screen navigated.
 */
export function renderScreen(Screen: () => ReactElement | null, options: RenderOptions = {}) {
  const { params = {}, profile = buildProfile(), device = createFakeDevice() } = options;
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults([], { retry: false });
  hideToast();
  if (profile) {
    queryClient.setQueryData(queryKeys.profile, profile);
    setSession({ userId: profile.id, token: 'token-1' });
  }

  function Layout() {
    return (
      <DeviceContext value={device}>
        <QueryClientProvider client={queryClient}>
          <Stack screenOptions={{ headerShown: false }} />
          <ToastHost />
        </QueryClientProvider>
      </DeviceContext>
    );
  }

  const view = renderRouter(
    { _layout: Layout, index: Screen, '[...path]': () => null },
    { initialUrl: `/?${new URLSearchParams(params)}` },
  );
  return {
    queryClient,
    device,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
  };
}
