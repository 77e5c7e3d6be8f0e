import { waitFor } from '@testing-library/react-native';

import { getSession, setSession } from '@/infrastructure/session/sessionStore';
import { buildProfile } from '@test/factories/profile';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { TOKEN_RENEWAL_QUERY_KEY, useTokenRenewal } from './useTokenRenewal';

const renewedSession = { token: 'renewed-token', profile: buildProfile() };

function Renewal() {
  useTokenRenewal();
  return null;
}

test('replaces the token with the renewed one', async () => {
  fakeApi.onPost('/auth/refresh').reply(200, renewedSession);

  renderScreen(Renewal);

  await waitFor(() => expect(getSession()?.token).toBe('renewed-token'));
});

test('ignores a renewal that arrives after sign-out', async () => {
  fakeApi.onPost('/auth/refresh').reply(() => {
    setSession(null);
    return [200, renewedSession];
  });

  const { queryClient } = renderScreen(Renewal);

  await waitFor(() => expect(queryClient.getQueryState(TOKEN_RENEWAL_QUERY_KEY)?.status).toBe('success'));
  expect(getSession()).toBeNull();
});
