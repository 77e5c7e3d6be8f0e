import { calculateVertices } from './radarGeometry';

test('puts a score of 50 halfway along its axis', () => {
  expect(calculateVertices([50], 80)).toEqual([{ x: 0, y: -40 }]);
});

test('skips an axis without a score and keeps the others on their own axes', () => {
  expect(calculateVertices([null, null, null, 100], 80)).toEqual([{ x: expect.closeTo(0), y: 80 }]);
});
