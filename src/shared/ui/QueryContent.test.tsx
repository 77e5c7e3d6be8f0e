import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { httpClient } from '@/infrastructure/http/httpClient';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { QueryContent } from './QueryContent';

function Greeting() {
  const query = useQuery({
    queryKey: ['greeting'],
    queryFn: async () => (await httpClient.get('/greeting')).data,
  });
  return <QueryContent query={query}>{(greeting) => <Text>{greeting}</Text>}</QueryContent>;
}

test('shows a skeleton while the request is in flight', () => {
  fakeApi.onGet('/greeting').reply(() => new Promise(() => {}));

  renderScreen(Greeting);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('explains that nothing is saved when offline', () => {
  onlineManager.setOnline(false);

  renderScreen(Greeting);

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('loads the data on Retry after an error', async () => {
  fakeApi.onGet('/greeting').replyOnce(500).onGet('/greeting').reply(200, 'Hello');
  renderScreen(Greeting);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test('keeps the data on screen when a refetch fails', async () => {
  fakeApi.onGet('/greeting').replyOnce(200, 'Hello').onGet('/greeting').networkError();
  const { queryClient } = renderScreen(Greeting);
  await screen.findByText('Hello');

  await act(() => queryClient.refetchQueries());
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});
