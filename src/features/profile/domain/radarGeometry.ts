export interface Point {
  x: number;
  y: number;
}

export const RADAR_AXIS_COUNT = 6;

/** Axis 0 points up from the origin, and the others follow clockwise. */
export function calculateAxisPoint(axisIndex: number, distance: number): Point {
  const angle = (2 * Math.PI * axisIndex) / RADAR_AXIS_COUNT;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** Returns one vertex for each axis with a score. A null score has none, so it is never drawn as 0. */
export function calculateVertices(scores: (number | null)[], radius: number): Point[] {
  return scores.flatMap((score, axisIndex) =>
    score === null ? [] : [calculateAxisPoint(axisIndex, (radius * score) / 100)],
  );
}
