import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NO_TRIANGLE, createRasterBuffer, rasterizeTriangles } from './rasterizer';

/** Two front-facing triangles around the origin: vertices 0 to 2 at depth 1, and 3 to 5 at depth 2. */
const POINTS = Float32Array.from([1, 2].flatMap((depth) => [-1, -1, depth, -1, 3, depth, 3, -1, depth]));

function findVisibleTriangleOffset(triangles: number[], doubleSidedOffset?: number) {
  const buffer = createRasterBuffer(1, 1);
  rasterizeTriangles(buffer, POINTS, Uint32Array.from(triangles), doubleSidedOffset);
  return buffer.triangleOffsets[0];
}

test('keeps the nearer triangle in either drawing order', () => {
  assert.equal(findVisibleTriangleOffset([0, 1, 2, 3, 4, 5]), 3);
  assert.equal(findVisibleTriangleOffset([3, 4, 5, 0, 1, 2]), 0);
});

test('culls a back face', () => {
  assert.equal(findVisibleTriangleOffset([2, 1, 0]), NO_TRIANGLE);
});

test('draws a back face from doubleSidedOffset on', () => {
  assert.equal(findVisibleTriangleOffset([2, 1, 0], 0), 0);
});
