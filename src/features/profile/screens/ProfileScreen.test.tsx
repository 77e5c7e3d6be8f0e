import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildLesson, buildLessonProgress } from '@test/factories/lesson';
import { buildProfile } from '@test/factories/profile';
import { buildCategories, buildStats, buildTrend, buildTrendPoint } from '@test/factories/stats';
import { renderWithStats } from '@test/renderWithStats';

import { ProfileScreen } from './ProfileScreen';

const stats = buildStats({
  resultCount: 2,
  categories: buildCategories(
    { category: 'guard', averageScore: 58, startingScore: 40 },
    { category: 'extension', averageScore: 90, startingScore: null },
  ),
  strengths: [{ category: 'extension', averageScore: 90 }],
  weaknesses: [{ category: 'guard', averageScore: 58 }],
  trends: [
    buildTrend({ category: 'stance', points: [] }),
    buildTrend({ category: 'guard', points: [buildTrendPoint({ score: 58 })] }),
    buildTrend({ category: 'extension', points: [buildTrendPoint({ score: 90 })] }),
  ],
});

test('shows the level, the XP and the passed lessons on the fighter card', async () => {
  const profile = buildProfile({ level: 4, totalXp: 1409, nextLevelXp: 1600, passedLessonCount: 8 });

  await renderWithStats(ProfileScreen, { profile });

  expect(screen.getByLabelText('Level: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total XP: 1,409')).toBeOnTheScreen();
  expect(screen.getByLabelText('Passed: 8 / 24')).toBeOnTheScreen();
  expect(screen.getByText('191 XP to level 5')).toBeOnTheScreen();
});

test.each([
  ['Settings', '/settings'],
  ['White armband', '/ranks'],
  ['Start Jab', '/lesson/jab'],
  ['Punches: 0 of 1 passed', '/weapon/punch'],
  ['See all', '/milestones'],
])('"%s" opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderWithStats(ProfileScreen);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPathname);
});

test('draws no chart without a result', async () => {
  await renderWithStats(ProfileScreen);

  expect(screen.getByText('Your fighter starts here')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Technique|Strengths|Score over time|Training days)$/)).toBeNull();
});

test.each(['Guard: 58 now, 40 when you started', 'Extension: 90 now', 'Stance: no recent score'])(
  'labels a radar axis "%s"',
  async (name) => {
    await renderWithStats(ProfileScreen, { stats });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test.each([
  ['Strengths', '/category/extension'],
  ['To work on', '/category/guard'],
])('a row of "%s" opens %s', async (listLabel, expectedPathname) => {
  const { getPathname } = await renderWithStats(ProfileScreen, { stats });

  fireEvent.press(within(screen.getByLabelText(listLabel)).getByRole('button'));

  expect(getPathname()).toBe(expectedPathname);
});

test('charts the category with the most points at first', async () => {
  await renderWithStats(ProfileScreen, { stats });

  expect(screen.getByRole('button', { name: /^Score 58/ })).toBeOnTheScreen();
});

test('charts the selected category', async () => {
  await renderWithStats(ProfileScreen, { stats });

  fireEvent.press(screen.getByRole('radio', { name: 'Extension' }));

  expect(screen.getByRole('button', { name: /^Score 90/ })).toBeOnTheScreen();
});

test('lists the style path in the server’s order, with the status of each lesson', async () => {
  const lessons = [
    buildLesson({ id: 'high', title: 'High kick', status: 'locked', requiredXp: 2500 }),
    buildLesson({ id: 'low', title: 'Low kick', status: 'locked', requiredXp: 200 }),
    buildLesson({
      id: 'round',
      title: 'Round kick',
      status: 'passed',
      progress: buildLessonProgress({ bestScore: 82 }),
    }),
  ];

  await renderWithStats(ProfileScreen, {
    lessons,
    profile: buildProfile({ totalXp: 80 }),
    stats: buildStats({ stylePathLessonIds: ['round', 'low', 'high'] }),
  });

  const steps = screen.getAllByRole('button', { name: / kick/ });
  expect(steps[0]).toHaveTextContent(/Round kick.*Passed · Best 82/);
  expect(steps[1]).toHaveTextContent(/Low kick.*120 XP to unlock/);
  expect(steps[2]).toHaveTextContent(/High kick.*Unlocks at 2,500 XP/);
});

test('keeps the training days after every result is deleted', async () => {
  const trainingDays = [{ date: '2027-01-04', verdictCount: 2 }];

  await renderWithStats(ProfileScreen, {
    stats: buildStats({ resultCount: 0, trainingDays, trainingDayCount: 1 }),
  });

  expect(screen.getByLabelText('1 training day in the last 12 weeks')).toBeOnTheScreen();
});

test('shows the weekly streak', async () => {
  await renderWithStats(ProfileScreen, {
    profile: buildProfile({ streakWeeks: 3 }),
    stats: buildStats({ trainingDayCount: 5 }),
  });

  expect(screen.getByText('3-week streak')).toBeOnTheScreen();
});
