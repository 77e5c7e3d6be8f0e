import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function reportNetworkState({ isConnected }: NetworkState): void {
  // `undefined` means that the state is unknown, not that the phone is offline.
  onlineManager.setOnline(isConnected !== false);
}

/** Feeds the phone's network and foreground state to React Query. Returns the unsubscribe function. */
export function subscribeToDeviceState(): () => void {
  void getNetworkStateAsync().then(reportNetworkState);
  const networkSubscription = addNetworkStateListener(reportNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
