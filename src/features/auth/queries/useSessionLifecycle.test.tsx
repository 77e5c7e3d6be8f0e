import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';

import { getSession, loadSession, saveSession, setSession } from '@/infrastructure/session/sessionStore';
import { createFakeDevice } from '@test/fakeDevice';
import { renderScreen } from '@test/renderScreen';

import { useSessionLifecycle } from './useSessionLifecycle';

const storedSession = { userId: 'user-1', token: 'stored-token' };
const clearImageCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

function Lifecycle() {
  return useSessionLifecycle() ? <Text>Restored</Text> : null;
}

async function launchSignedIn() {
  const device = createFakeDevice();
  await saveSession(device.secureStore, storedSession);
  const { queryClient } = renderScreen(Lifecycle, { device, profile: null });
  await screen.findByText('Restored');
  return { queryClient, ...device };
}

test('restores the session from the secure store', async () => {
  await launchSignedIn();

  expect(getSession()).toEqual(storedSession);
});

test('saves a renewed token to the secure store', async () => {
  const { secureStore } = await launchSignedIn();

  act(() => setSession({ ...storedSession, token: 'renewed-token' }));

  expect(await loadSession(secureStore)).toMatchObject({ token: 'renewed-token' });
});

test('removes the token from the secure store when the session ends', async () => {
  const { secureStore } = await launchSignedIn();

  act(() => setSession(null));

  expect(await loadSession(secureStore)).toBeNull();
});

test('clears cached responses when the session ends', async () => {
  const { queryClient } = await launchSignedIn();
  queryClient.setQueryData(['submissions'], ['private']);

  act(() => setSession(null));

  expect(queryClient.getQueryData(['submissions'])).toBeUndefined();
});

test('clears cached thumbnails when the session ends', async () => {
  await launchSignedIn();

  act(() => setSession(null));

  await waitFor(() => expect(clearImageCache).toHaveBeenCalled());
});

test('clears cached clips when the session ends', async () => {
  const { fileCache } = await launchSignedIn();
  const clearFiles = jest.spyOn(fileCache, 'clearFiles');

  act(() => setSession(null));

  expect(clearFiles).toHaveBeenCalled();
});
