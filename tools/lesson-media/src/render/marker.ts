/** Draws the gold marker that points out a criterion during a pause. */
import type { SKRSContext2D } from '@napi-rs/canvas';
import { MathUtils, Path, type Vector2 } from 'three';

import { BRAND_COLORS } from '../brand';

/** A marker in pixel coordinates. A ring has one point. */
export interface Marker {
  shape: 'ring' | 'line' | 'arrow';
  points: Vector2[];
}

/** Sizes in pixels. */
const STROKE_WIDTH = 8;
const RING_RADIUS = 58;
const JOINT_RADIUS = 13;
const ARROWHEAD_LENGTH = 22;
const GLOW_COLOR = `${BRAND_COLORS.gold}24`;
const OUTLINE_COLOR = `${BRAND_COLORS.ink}99`;

/** The dark outline keeps the gold legible over skin. */
function strokeWithOutline(context: SKRSContext2D): void {
  context.strokeStyle = OUTLINE_COLOR;
  context.lineWidth = STROKE_WIDTH + 6;
  context.stroke();
  context.strokeStyle = BRAND_COLORS.gold;
  context.lineWidth = STROKE_WIDTH;
  context.stroke();
}

function drawCircle(context: SKRSContext2D, { x, y }: Vector2, radius: number, fillColor: string): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = fillColor;
  context.fill();
  strokeWithOutline(context);
}

function drawPolyline(context: SKRSContext2D, points: Vector2[]): void {
  context.beginPath();
  for (const { x, y } of points) context.lineTo(x, y);
  strokeWithOutline(context);
}

function drawArrow(context: SKRSContext2D, shaft: Vector2[]): void {
  const tip = shaft[shaft.length - 1];
  const base = shaft.findLast((point) => point.distanceTo(tip) > ARROWHEAD_LENGTH) ?? shaft[0];
  const barb = base.clone().sub(tip).setLength(ARROWHEAD_LENGTH).add(tip);
  drawPolyline(context, [
    ...shaft,
    barb.clone().rotateAround(tip, 0.65),
    tip,
    barb.clone().rotateAround(tip, -0.65),
  ]);
}

/** `progress` in [0, 1] animates the entrance: a ring closes in on its point, and a line or arrow grows. */
export function drawMarker(context: SKRSContext2D, { shape, points }: Marker, progress: number): void {
  context.lineCap = 'round';
  context.lineJoin = 'round';
  if (shape === 'ring') {
    drawCircle(context, points[0], RING_RADIUS * MathUtils.lerp(1.7, 1, progress), GLOW_COLOR);
    return;
  }
  const segmentCount = 120;
  const shaft = new Path(points)
    .getSpacedPoints(segmentCount)
    .slice(0, 1 + Math.round(progress * segmentCount));
  if (shape === 'arrow') {
    drawArrow(context, shaft);
    return;
  }
  drawPolyline(context, shaft);
  for (const point of points) drawCircle(context, point, JOINT_RADIUS, BRAND_COLORS.white);
}
