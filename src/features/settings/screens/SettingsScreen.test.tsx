import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useDraftCount } from '@/features/submissions';
import { getSession } from '@/infrastructure/session/sessionStore';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { SettingsScreen } from './SettingsScreen';

const mockDiscardDrafts = jest.fn();
jest.mock('@/features/submissions', () => ({
  useDraftCount: jest.fn(),
  useDiscardDrafts: () => mockDiscardDrafts,
}));

function openRow(name: RegExp, draftCount = 0) {
  jest.mocked(useDraftCount).mockReturnValue(draftCount);
  renderScreen(SettingsScreen);
  fireEvent.press(screen.getByRole('button', { name }));
}

test('warns about drafts before sign-out discards them', () => {
  openRow(/^Sign out/, 2);

  expect(screen.getByText(/Signing out discards 2 clips/)).toBeOnTheScreen();
  expect(mockDiscardDrafts).not.toHaveBeenCalled();
});

test('discards drafts and signs out without a connection', async () => {
  fakeApi.onPost('/auth/logout').networkError();
  openRow(/^Sign out/, 1);

  fireEvent.press(screen.getByRole('button', { name: 'Discard and sign out' }));

  await waitFor(() => expect(getSession()).toBeNull());
  expect(mockDiscardDrafts).toHaveBeenCalled();
});

test('keeps the session and the drafts when account deletion fails', async () => {
  fakeApi.onDelete('/account').networkError();
  openRow(/^Delete account/);

  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection, try again');
  expect(getSession()).not.toBeNull();
  expect(mockDiscardDrafts).not.toHaveBeenCalled();
});

test('returns to the saved stance when the change fails', async () => {
  fakeApi.onPatch('/profile').networkError();
  renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('radio', { name: /^Southpaw/ }));

  await screen.findByRole('alert');
  expect(screen.getByRole('radio', { name: /^Orthodox/ })).toBeChecked();
});
