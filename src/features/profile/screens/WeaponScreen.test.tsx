import { screen } from '@testing-library/react-native';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { buildLesson, buildLessonProgress } from '@test/factories/lesson';
import { renderWithStats } from '@test/renderWithStats';

import { WeaponScreen } from './WeaponScreen';

const passedJab = buildLesson({
  status: 'passed',
  progress: buildLessonProgress({
    passed: true,
    bestScore: 91,
    attempts: 4,
    firstPassAt: '2025-03-07T12:00:00',
  }),
});

function renderPunches(...lessons: Lesson[]) {
  return renderWithStats(WeaponScreen, { params: { category: 'punch' }, lessons });
}

test('shows a lesson’s best score, attempts and first-pass date', async () => {
  await renderPunches(passedJab);

  expect(screen.getByLabelText('Best score: 91')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attempts: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('First pass: 7 Mar 2025')).toBeOnTheScreen();
});

test('shows no score for a lesson without an attempt', async () => {
  await renderPunches(buildLesson());

  expect(screen.getByRole('button', { name: /^Jab/ })).not.toHaveTextContent(/Best/);
});

test('counts only the lessons of its weapon', async () => {
  await renderPunches(passedJab, buildLesson({ id: 'cross' }), buildLesson({ id: 'teep', category: 'kick' }));

  expect(screen.getByText('1 of 2 passed')).toBeOnTheScreen();
});

test('shows the not-found screen for an unknown weapon', async () => {
  await renderWithStats(WeaponScreen, { params: { category: 'sweep' } });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});
