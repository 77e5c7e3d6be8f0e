import { fireEvent, screen } from '@testing-library/react-native';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { buildLesson, buildLessonProgress } from '@test/factories/lesson';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { LessonsScreen } from './LessonsScreen';

const jab = buildLesson();
const lowKick = buildLesson({ id: 'low_kick', title: 'Low kick', category: 'kick', difficulty: 2 });

function renderLessons(...items: Lesson[]) {
  fakeApi.onGet('/lessons').reply(200, { items });
  return renderScreen(LessonsScreen);
}

test('groups the lessons by category, punches first', async () => {
  renderLessons(lowKick, jab);
  await screen.findByText('Jab');

  const titles = screen.getAllByText(/^(Punches|Kicks|Jab|Low kick)$/).map((title) => title.props.children);

  expect(titles).toEqual(['Punches', 'Jab', 'Kicks', 'Low kick']);
});

test('shows only the lessons of the selected difficulty', async () => {
  renderLessons(jab, lowKick);

  fireEvent.press(await screen.findByRole('radio', { name: 'Difficulty 2' }));

  expect(screen.getByText('Low kick')).toBeOnTheScreen();
  expect(screen.queryByText('Jab')).toBeNull();
});

test('offers to clear a filter that matches no lesson', async () => {
  renderLessons(jab);
  fireEvent.press(await screen.findByRole('radio', { name: 'Difficulty 5' }));

  fireEvent.press(screen.getByRole('button', { name: 'Show all lessons' }));

  expect(screen.getByText('Jab')).toBeOnTheScreen();
});

test('shows the XP that a locked lesson needs', async () => {
  renderLessons(buildLesson({ status: 'locked', requiredXp: 1500 }));

  expect(await screen.findByLabelText('Locked until 1,500 XP')).toHaveTextContent('1,500 XP');
});

test('shows the badge and the best score of a passed lesson', async () => {
  const progress = buildLessonProgress({ passed: true, attempts: 2, bestScore: 91 });
  renderLessons(buildLesson({ status: 'passed', progress }));

  expect(await screen.findByRole('button', { name: /Jab/ })).toHaveTextContent(/Best 91.*Passed/);
});

test('shows a style bonus only on a weighted lesson', async () => {
  renderLessons(jab, { ...lowKick, styleWeight: 1.3 });

  expect(await screen.findByText(/× XP/)).toHaveTextContent('1.3× XP');
});

test('opens the pressed lesson', async () => {
  const { getPathname } = renderLessons(jab, lowKick);

  fireEvent.press(await screen.findByRole('button', { name: /Low kick/ }));

  expect(getPathname()).toBe('/lesson/low_kick');
});
