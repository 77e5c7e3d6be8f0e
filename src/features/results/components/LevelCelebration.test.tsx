import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Growth } from '@/infrastructure/http/api.gen';
import { buildProfile } from '@test/factories/profile';
import { buildRank } from '@test/factories/stats';
import { buildAnalysisResult, buildGrowth, buildSubmission } from '@test/factories/submission';
import { renderScreen } from '@test/renderScreen';

import { LevelCelebration } from './LevelCelebration';
import { CELEBRATION_DELAY_MS } from './revealTimes';

const levelGain = { after: { totalXp: 120, level: 2, levelStartXp: 100, nextLevelXp: 400 } };

async function renderCelebration(growth: Partial<Growth>, profileLevel = 2) {
  const submission = { ...buildSubmission(), result: buildAnalysisResult({ growth: buildGrowth(growth) }) };
  renderScreen(() => <LevelCelebration submission={submission} />, {
    profile: buildProfile({ level: profileLevel }),
  });
  await act(() => jest.advanceTimersByTimeAsync(CELEBRATION_DELAY_MS));
}

test('opens for a gained level', async () => {
  await renderCelebration(levelGain);
  expect(screen.getByRole('heading', { name: 'Level 2' })).toBeOnTheScreen();
});

test('names a gained rank', async () => {
  await renderCelebration({ ...levelGain, newRank: buildRank({ name: 'Yellow armband' }) });
  expect(screen.getByText('Yellow armband')).toBeOnTheScreen();
});

test('closes on Continue', async () => {
  await renderCelebration(levelGain);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(screen.queryByText('Level up')).toBeNull();
});

test('stays closed without a gained level', async () => {
  await renderCelebration({}, 1);
  expect(screen.queryByText('Level up')).toBeNull();
});

test('stays closed when the result is reopened', async () => {
  await renderCelebration(levelGain);
  screen.unmount();
  await renderCelebration(levelGain);
  expect(screen.queryByText('Level up')).toBeNull();
});

test('stays closed for a level that the user has since passed', async () => {
  await renderCelebration(levelGain, 5);
  expect(screen.queryByText('Level up')).toBeNull();
});
