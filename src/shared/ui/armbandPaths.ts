/** SVG path data of the armband, in a 100 × 100 view box. */

/** Maps a fraction of a curve's length, from 0 to 1, to its point. */
type Curve = (fraction: number) => { x: number; y: number };

export interface RopePaths {
  strands: string;
  highlights: string;
}

const TANGENT_STEP = 0.001;

/** Builds a twisted rope along `curve` from `strandCount` slanted strands that share their edges. */
function buildRopePaths(curve: Curve, strandCount: number, radius: number): RopePaths {
  /** `strandOffset` runs along the rope in strands, and `radiusOffset` across it in radii. */
  function formatPoint(strandOffset: number, radiusOffset: number): string {
    const point = curve(strandOffset / strandCount);
    const nextPoint = curve(strandOffset / strandCount + TANGENT_STEP);
    const angle = Math.atan2(nextPoint.y - point.y, nextPoint.x - point.x);
    const distance = radiusOffset * radius;
    return `${(point.x - Math.sin(angle) * distance).toFixed(1)} ${(point.y + Math.cos(angle) * distance).toFixed(1)}`;
  }

  const paths = { strands: '', highlights: '' };
  for (let index = 0; index < strandCount; index++) {
    paths.strands +=
      `M${formatPoint(index - 0.5, -0.7)} L${formatPoint(index + 0.5, 0.7)} ` +
      `Q${formatPoint(index + 1.1, 1.35)} ${formatPoint(index + 1.5, 0.7)} L${formatPoint(index + 0.5, -0.7)} ` +
      `Q${formatPoint(index - 0.1, -1.35)} ${formatPoint(index - 0.5, -0.7)}Z`;
    paths.highlights += `M${formatPoint(index + 0.15, -0.45)} L${formatPoint(index + 0.8, 0.45)}`;
  }
  return paths;
}

function createHalfLoop(startAngle: number): Curve {
  return (fraction) => ({
    x: 50 + 38 * Math.cos(startAngle + fraction * Math.PI),
    y: 31 + 21 * Math.sin(startAngle + fraction * Math.PI),
  });
}

export const LOOP_BACK = buildRopePaths(createHalfLoop(Math.PI), 13, 6);
export const LOOP_FRONT = buildRopePaths(createHalfLoop(0), 11, 7);

/** A tail hangs straight down from the centre of the knot. */
export const KNOT_CENTER = '50 52';
export const TAIL = buildRopePaths((fraction) => ({ x: 50, y: 56 + 22 * fraction }), 4, 4.2);
export const TAIL_BINDING = 'M47 76h6a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2Z';
export const TASSEL = 'M46 82h8q3.5 7 3.5 15q-7.5 3-15 0q0-8 3.5-15ZM48.5 88l-1 10M51.5 88l1 10';
export const KNOT =
  'M46 42h8a5 5 0 0 1 5 5v10a5 5 0 0 1-5 5h-8a5 5 0 0 1-5-5v-10a5 5 0 0 1 5-5ZM47 42v20M53 42v20';
