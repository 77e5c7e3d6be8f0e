/** Depth-buffered triangle rasterization, shared by the camera pass and the shadow maps. */
export interface RasterBuffer {
  width: number;
  height: number;
  /** Depth of the nearest triangle per sample; larger is nearer. */
  depths: Float32Array;
  /** Offset of that triangle in the index array, or NO_TRIANGLE. */
  triangleOffsets: Int32Array;
}

export const NO_TRIANGLE = -1;

export function createRasterBuffer(width: number, height: number): RasterBuffer {
  return {
    width,
    height,
    depths: new Float32Array(width * height),
    triangleOffsets: new Int32Array(width * height),
  };
}

/** Vertices snap to 1/16 of a sample, so the edge functions are exact integers and adjacent triangles leave no gap. */
const SUBSAMPLE_BITS = 4;
const SUBSAMPLE_COUNT = 1 << SUBSAMPLE_BITS;

export function snapToSubsample(coordinate: number): number {
  return Math.floor(coordinate * SUBSAMPLE_COUNT) / SUBSAMPLE_COUNT;
}

// Branchless: with triangles of a few samples, mispredicted branches are the largest cost.
function selectMin(a: number, b: number): number {
  return b + ((a - b) & ((a - b) >> 31));
}

function selectMax(a: number, b: number): number {
  return a - ((a - b) & ((a - b) >> 31));
}

/**
 * Clears `buffer` and draws `triangles`. `points` holds x, y (downward) and a positive depth per vertex, and samples lie
 * at integer coordinates. Back faces before `doubleSidedOffset` are culled.
 */
export function rasterizeTriangles(
  { width, height, depths, triangleOffsets }: RasterBuffer,
  points: Float32Array,
  triangles: Uint32Array,
  doubleSidedOffset = triangles.length,
): void {
  depths.fill(0);
  triangleOffsets.fill(NO_TRIANGLE);
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const a = triangles[offset] * 3;
    const b = triangles[offset + 1] * 3;
    const c = triangles[offset + 2] * 3;
    const aX = (points[a] * SUBSAMPLE_COUNT) | 0;
    const aY = (points[a + 1] * SUBSAMPLE_COUNT) | 0;
    const bX = (points[b] * SUBSAMPLE_COUNT) | 0;
    const bY = (points[b + 1] * SUBSAMPLE_COUNT) | 0;
    const cX = (points[c] * SUBSAMPLE_COUNT) | 0;
    const cY = (points[c + 1] * SUBSAMPLE_COUNT) | 0;
    const signedArea = Math.imul(bX - aX, cY - aY) - Math.imul(bY - aY, cX - aX);
    if (signedArea === 0 || (signedArea > 0 && offset < doubleSidedOffset)) continue;

    const minX = selectMax(0, (selectMin(aX, selectMin(bX, cX)) + SUBSAMPLE_COUNT - 1) >> SUBSAMPLE_BITS);
    const minY = selectMax(0, (selectMin(aY, selectMin(bY, cY)) + SUBSAMPLE_COUNT - 1) >> SUBSAMPLE_BITS);
    const maxX = selectMin(width - 1, selectMax(aX, selectMax(bX, cX)) >> SUBSAMPLE_BITS);
    const maxY = selectMin(height - 1, selectMax(aY, selectMax(bY, cY)) >> SUBSAMPLE_BITS);
    if (((maxX - minX) | (maxY - minY)) < 0) continue;

    // weightB and weightC are barycentric coordinates scaled by `area`.
    const sign = (signedArea >> 31) | 1;
    const area = signedArea * sign;
    const weightBPerX = Math.imul(cY - aY, sign);
    const weightBPerY = Math.imul(aX - cX, sign);
    const weightCPerX = Math.imul(aY - bY, sign);
    const weightCPerY = Math.imul(bX - aX, sign);
    const depthA = points[a + 2];
    const depthPerWeightB = (points[b + 2] - depthA) / area;
    const depthPerWeightC = (points[c + 2] - depthA) / area;
    const offsetX = (minX << SUBSAMPLE_BITS) - aX;
    for (let y = minY; y <= maxY; y++) {
      const offsetY = (y << SUBSAMPLE_BITS) - aY;
      let weightB = Math.imul(offsetX, weightBPerX) + Math.imul(offsetY, weightBPerY);
      let weightC = Math.imul(offsetX, weightCPerX) + Math.imul(offsetY, weightCPerY);
      const lastIndex = y * width + maxX;
      for (let sampleIndex = y * width + minX; sampleIndex <= lastIndex; sampleIndex++) {
        if ((weightB | weightC | (area - weightB - weightC)) >= 0) {
          const depth = depthA + weightB * depthPerWeightB + weightC * depthPerWeightC;
          if (depth > depths[sampleIndex]) {
            depths[sampleIndex] = depth;
            triangleOffsets[sampleIndex] = offset;
          }
        }
        weightB += weightBPerX << SUBSAMPLE_BITS;
        weightC += weightCPerX << SUBSAMPLE_BITS;
      }
    }
  }
}
