import { screen } from '@testing-library/react-native';

import type { UserProfile } from '@/infrastructure/http/api.gen';
import { buildProfile } from '@test/factories/profile';
import { buildRank, buildStats } from '@test/factories/stats';
import { renderWithStats } from '@test/renderWithStats';

import { RanksScreen } from './RanksScreen';

const white = buildProfile().rank;
const yellow = buildRank();
const orange = buildRank({ id: 'orange', name: 'Orange armband', minLevel: 4, minXp: 900 });

function renderRanks(profile: Partial<UserProfile>) {
  const stats = buildStats({ ranks: [white, yellow, orange] });
  return renderWithStats(RanksScreen, { stats, profile: buildProfile(profile) });
}

test('marks each rank as earned, current or locked', async () => {
  await renderRanks({ rank: yellow, totalXp: 650 });

  const rows = screen.getAllByRole('listitem');
  expect(rows[0]).toHaveTextContent(/White.*Earned/);
  expect(rows[1]).toHaveTextContent(/Yellow.*Your rank/);
  expect(rows[2]).toHaveTextContent(/Orange.*Locked/);
});

test('shows the XP to the next rank', async () => {
  await renderRanks({ rank: yellow, totalXp: 650 });

  expect(screen.getByText('250 XP to the orange armband')).toBeOnTheScreen();
});

test('shows no next rank at the top rank', async () => {
  await renderRanks({ rank: orange, totalXp: 5000 });

  expect(screen.getByRole('heading', { name: 'Orange armband' })).toBeOnTheScreen();
  expect(screen.queryByText(/XP to the/)).toBeNull();
});
