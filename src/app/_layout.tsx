import { Stack } from 'expo-router';

import { useProfile } from '@/features/account';
import { useSessionStore } from '@/infrastructure/session/sessionStore';
import { useStackOptions } from '@/navigation/useStackOptions';
import { AppProviders } from '@/providers/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/navigation/CrashScreen';

export default function RootLayout() {
  return (
    <AppProviders>
      <GuardedStack />
    </AppProviders>
  );
}

function GuardedStack() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const profile = useProfile().data;
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Protected guard={Boolean(profile?.styleId)}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={profile?.styleId === null}>
          <Stack.Screen name="choose-style" />
        </Stack.Protected>
        <Stack.Protected guard={!profile}>
          <Stack.Screen name="connecting" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
    </Stack>
  );
}
