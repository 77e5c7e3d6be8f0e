import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { FighterStyle, Lesson, ProfileStats, UserProfile } from '@/infrastructure/http/api.gen';

import { buildLesson } from './factories/lesson';
import { buildStats } from './factories/stats';
import { fakeApi } from './fakeApi';
import { renderScreen } from './renderScreen';

const FIGHTER_STYLE: FighterStyle = {
  id: 'muay_tae',
  name: 'Muay Tae',
  nickname: 'The kicker',
  description: 'Wins from range.',
  imageUrl: 'https://media.example.com/muay_tae.webp',
  color: '#1F3F66',
  emphasisTags: ['Kicks'],
  order: 1,
};

interface RenderOptions {
  stats?: ProfileStats;
  lessons?: Lesson[];
  profile?: UserProfile;
  params?: Record<string, string>;
}

/** Serves `stats`, `lessons` and the user's style, renders `Screen` and waits until its queries settle. */
export async function renderWithStats(Screen: () => ReactElement | null, options: RenderOptions = {}) {
  const { stats = buildStats(), lessons = [buildLesson()], ...screenOptions } = options;
  fakeApi.onGet('/profile/stats').reply(200, stats);
  fakeApi.onGet('/lessons').reply(200, { items: lessons });
  fakeApi.onGet('/styles').reply(200, { items: [FIGHTER_STYLE] });

  const view = renderScreen(Screen, screenOptions);
  // A response can mount a component that starts another query.
  while (view.queryClient.isFetching() > 0) await act(() => jest.advanceTimersByTimeAsync(10));
  return view;
}
