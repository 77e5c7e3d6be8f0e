import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { subscribeToDeviceState } from '@/infrastructure/query/connectivity';
import { createQueryClient, persistOptions } from '@/infrastructure/query/queryClient';
import { ToastHost } from '@/shared/ui/Toast';

import { SplashGate } from './SplashGate';

export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => subscribeToDeviceState(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SplashGate>{children}</SplashGate>
          <ToastHost />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
