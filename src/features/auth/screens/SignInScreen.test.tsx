import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/infrastructure/session/sessionStore';
import { buildProfile } from '@test/factories/profile';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { SignInScreen } from './SignInScreen';

function submitCredentials(email = 'trainee@example.com') {
  renderScreen(SignInScreen, { profile: null });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct-password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

function buildProvider(name: string, clientIds: Record<string, string>) {
  return { id: name.toLowerCase(), name, issuer: 'https://issuer.example.com', clientIds };
}

test('starts a session with the returned token', async () => {
  fakeApi.onPost('/auth/login').reply(200, { token: 'new-token', profile: buildProfile({ id: 'user-7' }) });

  submitCredentials();

  await waitFor(() => expect(getSession()).toEqual({ userId: 'user-7', token: 'new-token' }));
});

test('shows "Wrong credentials" inline for a refused password', async () => {
  fakeApi.onPost('/auth/login').reply(401, { code: 'wrong_credentials' });

  submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong credentials');
});

test('shows "No connection, try again" inline after a timeout', async () => {
  fakeApi.onPost('/auth/login').timeout();

  submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection, try again');
});

test('sends no request for a malformed address', async () => {
  submitCredentials('trainee@');

  expect(await screen.findByRole('alert')).toHaveTextContent('Check your e-mail address');
  expect(fakeApi.history.post).toHaveLength(0);
});

test('offers only the providers that have a client id for this platform', async () => {
  const items = [
    buildProvider('Google', { ios: 'ios-client' }),
    buildProvider('Other', { android: 'android-client' }),
  ];
  fakeApi.onGet('/auth/providers').reply(200, { items });

  renderScreen(SignInScreen, { profile: null });

  expect(await screen.findByRole('button', { name: /^Continue with/ })).toHaveTextContent(
    'Continue with Google',
  );
});
