import { fireEvent, screen } from '@testing-library/react-native';

import { buildLesson } from '@test/factories/lesson';
import { buildProfile } from '@test/factories/profile';
import { buildCriterionAverage, buildStats } from '@test/factories/stats';
import { buildSubmissionList, buildSubmissionWithStatus } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { renderWithStats } from '@test/renderWithStats';

import { HomeScreen } from './HomeScreen';

beforeEach(() => {
  fakeApi.onGet('/submissions').reply(200, buildSubmissionList([]));
});

test('shows the total XP and the XP to the next level', async () => {
  const profile = buildProfile({ level: 4, totalXp: 1240, levelStartXp: 900, nextLevelXp: 1600 });

  await renderWithStats(HomeScreen, { profile });

  expect(screen.getByText('1,240 XP · 360 to level 5')).toBeOnTheScreen();
});

test('gives the reason for the recommendation', async () => {
  await renderWithStats(HomeScreen, {
    profile: buildProfile({ recommendationReason: 'Beat your best of 80.' }),
  });

  expect(screen.getByText(/Beat your best of 80/)).toBeOnTheScreen();
});

test('opens the recommended lesson', async () => {
  const { getPathname } = await renderWithStats(HomeScreen, {
    profile: buildProfile({ recommendedLessonId: 'cross' }),
    lessons: [buildLesson(), buildLesson({ id: 'cross' })],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Start lesson' }));

  expect(getPathname()).toBe('/lesson/cross');
});

test('opens the lesson of a weak criterion', async () => {
  const weakestCriteria = [buildCriterionAverage({ title: 'Hip turns through', lessonId: 'cross' })];
  const { getPathname } = await renderWithStats(HomeScreen, { stats: buildStats({ weakestCriteria }) });

  fireEvent.press(screen.getByRole('button', { name: /Hip turns through/ }));

  expect(getPathname()).toBe('/lesson/cross');
});

test('explains the first round in place of weak criteria for a new user', async () => {
  await renderWithStats(HomeScreen);

  expect(screen.getByRole('heading', { name: 'Your first round' })).toBeOnTheScreen();
  expect(screen.queryByText('Work on these')).toBeNull();
});

test('marks the training days of the current week only', async () => {
  const trainingDays = ['2027-01-03', '2027-01-04', '2027-01-07'].map((date) => ({ date, verdictCount: 1 }));

  await renderWithStats(HomeScreen, {
    stats: buildStats({ today: '2027-01-09', trainingDays, trainingDayCount: 3 }),
  });

  expect(screen.getByLabelText('Trained on Monday, Thursday')).toBeOnTheScreen();
});

test('shows the locked lesson that needs the least XP', async () => {
  const lessons = [
    buildLesson({ id: 'lead_hook', title: 'Lead hook', status: 'locked', requiredXp: 700 }),
    buildLesson({ id: 'low_kick', title: 'Low kick', status: 'locked', requiredXp: 200 }),
  ];

  await renderWithStats(HomeScreen, { lessons });

  expect(screen.getByRole('button', { name: /XP to unlock/ })).toHaveTextContent(/^Low kick/);
});

test('shows a submission that is still being analysed', async () => {
  fakeApi.onGet('/submissions').reply(200, buildSubmissionList([buildSubmissionWithStatus('analysing')]));

  await renderWithStats(HomeScreen);

  expect(screen.getByText('Analysing')).toBeOnTheScreen();
});
