import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrend, buildTrendPoint } from '@test/factories/stats';
import { renderScreen } from '@test/renderScreen';

import { TrendCard } from './TrendCard';

const oldestPoint = buildTrendPoint({ submissionId: 'oldest', score: 80, resultCount: 3 });
const earlierPoint = buildTrendPoint({ submissionId: 'earlier', score: 41 });
const latestPoint = buildTrendPoint({ submissionId: 'latest', score: 72 });
const trends = [
  buildTrend({ period: 'four_weeks', points: [earlierPoint, latestPoint], change: 31 }),
  buildTrend({ period: 'all_time', points: [oldestPoint, latestPoint], change: -8 }),
];

function renderGuardTrend() {
  return renderScreen(() => <TrendCard trends={trends} category="guard" />);
}

function activatePoint(score: number) {
  const point = screen.getByRole('button', { name: new RegExp(`^Score ${score}`) });
  fireEvent(point, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

function getSelectionLabel() {
  return screen.getByText(/^\d+ · /, { includeHiddenElements: true });
}

test('selects the latest point at first', () => {
  renderGuardTrend();

  expect(getSelectionLabel()).toHaveTextContent(/^72/);
});

test('shows the score of an activated point', () => {
  renderGuardTrend();

  activatePoint(41);

  expect(getSelectionLabel()).toHaveTextContent(/^41/);
});

test('opens the selected point’s submission on "Open clip"', () => {
  const { getPathname } = renderGuardTrend();
  activatePoint(41);

  fireEvent.press(screen.getByRole('button', { name: 'Open clip' }));

  expect(getPathname()).toBe('/submission/earlier');
});

test('opens a point’s submission on a second activation', () => {
  const { getPathname } = renderGuardTrend();
  activatePoint(41);

  activatePoint(41);

  expect(getPathname()).toBe('/submission/earlier');
});

test('shows the change over the selected period', () => {
  renderGuardTrend();

  fireEvent.press(screen.getByRole('radio', { name: 'All time' }));

  expect(screen.getByText('−8 so far')).toBeOnTheScreen();
});

test('says when a point averages several results', () => {
  renderGuardTrend();
  fireEvent.press(screen.getByRole('radio', { name: 'All time' }));

  activatePoint(80);

  expect(screen.getByText('Average of 3 clips.')).toBeOnTheScreen();
});

test('says when the period has no score', () => {
  renderScreen(() => <TrendCard trends={[buildTrend({ points: [] })]} category="guard" />);

  expect(screen.getByText('No guard scores in 4 weeks.')).toBeOnTheScreen();
});
