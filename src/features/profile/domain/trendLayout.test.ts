import { buildTrendPoint } from '@test/factories/stats';

import { calculateTrendLayout, CHART_HEIGHT, CHART_PADDING, findNearestPointIndex } from './trendLayout';

const CHART_WIDTH = 300;

function buildLayout(...scores: number[]) {
  return calculateTrendLayout(
    scores.map((score) => buildTrendPoint({ score })),
    CHART_WIDTH,
  );
}

test.each([
  [0, 0],
  [39, 20],
  [40, 40],
  [100, 60],
])('a lowest score of %i starts the score axis at %i', (lowestScore, expectedMinScore) => {
  expect(buildLayout(100, lowestScore).minScore).toBe(expectedMinScore);
});

test('maps the ends of the score axis to the edges of the plot', () => {
  const positions = buildLayout(100, 40).points.map((point) => point.y);

  expect(positions).toEqual([CHART_PADDING.top, CHART_HEIGHT - CHART_PADDING.bottom]);
});

test('finds each point at its own position', () => {
  const layout = buildLayout(50, 60, 70);

  expect(layout.points.map((point) => findNearestPointIndex(layout, point.x))).toEqual([0, 1, 2]);
});

test('finds the outer points for a drag that leaves the chart', () => {
  const layout = buildLayout(50, 60, 70);

  expect([-50, CHART_WIDTH + 50].map((x) => findNearestPointIndex(layout, x))).toEqual([0, 2]);
});
