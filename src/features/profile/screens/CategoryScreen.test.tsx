import { fireEvent, screen } from '@testing-library/react-native';

import type { CategoryStats } from '@/infrastructure/http/api.gen';
import { buildLesson } from '@test/factories/lesson';
import {
  buildCategories,
  buildCategoryClip,
  buildCategoryStats,
  buildCriterionAverage,
  buildStats,
} from '@test/factories/stats';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { renderWithStats } from '@test/renderWithStats';

import { CategoryScreen } from './CategoryScreen';

const lessons = [1, 2, 3, 4, 5, 6].map((number) =>
  buildLesson({ id: `drill_${number}`, title: `Drill ${number}` }),
);
const clips = {
  bestClip: buildCategoryClip({ submissionId: 'best', comment: 'Your hand stayed up.' }),
  latestClip: buildCategoryClip({ submissionId: 'latest', comment: 'Your hand dropped.' }),
};

function renderGuard(overrides: Partial<CategoryStats> = {}, stats = buildStats()) {
  const lessonIds = lessons.map((lesson) => lesson.id);
  fakeApi.onGet('/profile/categories/guard').reply(200, buildCategoryStats({ lessonIds, ...overrides }));
  return renderWithStats(CategoryScreen, { params: { category: 'guard' }, lessons, stats });
}

test('shows the change since the first results', async () => {
  const categories = buildCategories({ category: 'guard', averageScore: 58, startingScore: 40 });

  await renderGuard({}, buildStats({ categories }));

  expect(screen.getByText('+18 since starting')).toBeOnTheScreen();
});

test('says that a category has no score instead of charting it', async () => {
  await renderGuard();

  expect(screen.getByText('No recent score')).toBeOnTheScreen();
  expect(screen.queryByText('Score over time')).toBeNull();
});

test('shows the comment of the latest clip', async () => {
  await renderGuard(clips);

  expect(screen.getByText(/^Your hand/)).toHaveTextContent('Your hand dropped.');
});

test.each([
  [/^Best clip/, '/submission/best'],
  [/^Latest clip/, '/submission/latest'],
])('%s opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderGuard(clips);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPathname);
});

test('shows a clip once when it is both the best and the latest', async () => {
  await renderGuard({ bestClip: clips.latestClip, latestClip: clips.latestClip });

  expect(screen.getAllByRole('button', { name: / clip: / })).toHaveLength(1);
});

test('offers the lesson of the weakest criterion', async () => {
  const { getPathname } = await renderGuard({ criteria: [buildCriterionAverage({ lessonId: 'drill_3' })] });

  fireEvent.press(screen.getByRole('button', { name: /^Start / }));

  expect(getPathname()).toBe('/lesson/drill_3');
});

test('lists the lessons after the fifth on request', async () => {
  await renderGuard();
  expect(screen.queryByText('Drill 6')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show all 6' }));

  expect(screen.getByText('Drill 6')).toBeOnTheScreen();
});

test('shows the not-found screen for an unknown category', () => {
  renderScreen(CategoryScreen, { params: { category: 'speed' } });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});
