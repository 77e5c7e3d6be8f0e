import { clamp } from '@/shared/domain/clamp';

import { calculateBounds, type PictureRect, projectPoint, type Size } from './crop';
import type { MeasuredFrame } from './evidence';

/** Clears the ring of a joint on the target's edge. */
const TARGET_GAP = 22;
const EDGE_INSET = 8;
/** Clears the badge at the top of the player. */
const MIN_Y = 42;

/**
 * The top left corner of the target's label: on the side of the target that faces away from the body, or
 * under it when that side is too narrow. A timing has no region, so its joint stands in for the target.
 */
export function calculateLabelPosition(
  measuredFrame: MeasuredFrame,
  picture: PictureRect,
  viewSize: Size,
  labelSize: Size,
) {
  const { landmarks, landmarkIndex, targetPolygon } = measuredFrame;
  const body = calculateBounds(landmarks);
  const target = calculateBounds(
    targetPolygon.length > 0 ? targetPolygon : landmarks.slice(landmarkIndex, landmarkIndex + 1),
  );
  const start = projectPoint(picture, [target.minX, target.minY]);
  const end = projectPoint(picture, [target.maxX, target.maxY]);

  const isRightOfBody = target.minX + target.maxX > body.minX + body.maxX;
  const sideX = isRightOfBody ? end.x + TARGET_GAP : start.x - TARGET_GAP - labelSize.width;
  const x = clamp(sideX, EDGE_INSET, viewSize.width - labelSize.width - EDGE_INSET);
  const y = x === sideX ? (start.y + end.y - labelSize.height) / 2 : end.y + TARGET_GAP;
  return { x, y: clamp(y, MIN_Y, viewSize.height - labelSize.height - EDGE_INSET) };
}
