import { screen } from '@testing-library/react-native';

import type { Milestone } from '@/infrastructure/http/api.gen';
import { buildMilestone, buildStats } from '@test/factories/stats';
import { renderWithStats } from '@test/renderWithStats';

import { MilestonesScreen } from './MilestonesScreen';

function renderMilestones(...milestones: Milestone[]) {
  return renderWithStats(MilestonesScreen, { stats: buildStats({ milestones }) });
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((text) => text.props.children);
}

test('shows the progress of a locked milestone', async () => {
  await renderMilestones(buildMilestone({ progress: 3, target: 5 }));

  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

test('shows the date of an earned milestone', async () => {
  await renderMilestones(buildMilestone({ earnedAt: '2025-03-07T12:00:00' }));

  expect(screen.getByText('Earned · 7 Mar 2025')).toBeOnTheScreen();
});

test('lists earned milestones newest first', async () => {
  await renderMilestones(
    buildMilestone({ id: 'first_verdict', title: 'Older', earnedAt: '2025-03-07T12:00:00Z' }),
    buildMilestone({ id: 'first_pass', title: 'Newer', earnedAt: '2025-03-09T12:00:00Z' }),
  );

  expect(listTexts(/Older|Newer/)).toEqual(['Newer', 'Older']);
});

test('lists locked milestones by the fraction that is complete', async () => {
  await renderMilestones(
    buildMilestone({ id: 'ten_solid_guards', title: 'Further', progress: 5, target: 10 }),
    buildMilestone({ id: 'four_week_streak', title: 'Closer', progress: 3, target: 4 }),
  );

  expect(listTexts(/Further|Closer/)).toEqual(['Closer', 'Further']);
});
