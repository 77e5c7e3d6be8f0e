import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/infrastructure/session/sessionStore';
import { buildProfile } from '@test/factories/profile';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { SignUpScreen } from './SignUpScreen';

const validValues = { Name: 'Trainee', 'E-mail': 'trainee@example.com', Password: '12345678' };

function submitForm(overrides = {}) {
  renderScreen(SignUpScreen, { profile: null });
  for (const [label, value] of Object.entries({ ...validValues, ...overrides })) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

test.each([
  ['an address with the space that a keyboard suggestion adds', { 'E-mail': 'trainee@example.com ' }],
  ['a password of 72 bytes', { Password: 'ก'.repeat(24) }],
])('accepts %s', async (_, values) => {
  fakeApi.onPost('/auth/register').reply(201, { token: 'new-token', profile: buildProfile() });

  submitForm(values);

  await waitFor(() => expect(getSession()?.token).toBe('new-token'));
});

test.each([
  ['a blank name', { Name: '  ' }, 'Enter your name'],
  ['an address with a comma for its dot', { 'E-mail': 'trainee@example,com' }, 'Check your e-mail address'],
  ['a password of 7 characters', { Password: '1234567' }, 'Use at least 8 characters'],
  ['a password of 25 characters and 75 bytes', { Password: 'ก'.repeat(25) }, 'Use a shorter password'],
])('rejects %s', async (_, values, expectedMessage) => {
  submitForm(values);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('points to sign-in when the address is taken', async () => {
  fakeApi.onPost('/auth/register').reply(409, { code: 'email_taken' });

  submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Sign in instead/);
});
