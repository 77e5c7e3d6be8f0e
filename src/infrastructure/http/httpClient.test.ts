import { fakeApi } from '@test/fakeApi';

import { httpClient } from './httpClient';
import { getSession, setSession } from '../session/sessionStore';

const session = { userId: 'user-1', token: 'token-1' };

beforeEach(() => setSession(session));

test('sends the token as a Bearer header', async () => {
  fakeApi.onGet('/profile').reply(200);

  await httpClient.get('/profile');

  expect(fakeApi.history.get[0]?.headers?.Authorization).toBe('Bearer token-1');
});

test('ends the session when the server refuses its token', async () => {
  fakeApi.onGet('/profile').reply(401, { code: 'unauthenticated' });

  await expect(httpClient.get('/profile')).rejects.toThrow();

  expect(getSession()).toBeNull();
});

test('keeps the session after a network error', async () => {
  fakeApi.onGet('/profile').networkError();

  await expect(httpClient.get('/profile')).rejects.toThrow();

  expect(getSession()).toEqual(session);
});

test('keeps the session after a 401 from a captive portal', async () => {
  fakeApi.onGet('/profile').reply(401, '<html>Log in to the Wi-Fi</html>');

  await expect(httpClient.get('/profile')).rejects.toThrow();

  expect(getSession()).toEqual(session);
});

test('keeps a new session when an earlier token is refused late', async () => {
  const newSession = { userId: 'user-2', token: 'token-2' };
  fakeApi.onGet('/profile').reply(() => {
    setSession(newSession);
    return [401, { code: 'unauthenticated' }];
  });

  await expect(httpClient.get('/profile')).rejects.toThrow();

  expect(getSession()).toEqual(newSession);
});
