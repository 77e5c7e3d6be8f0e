import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useSessionLifecycle } from '@/features/auth';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the session and the offline cache have loaded. */
export function SplashGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionLifecycle();
  const isCacheRestored = !useIsRestoring();
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored && isCacheRestored;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
