/** Draws a fighter on the dark studio backdrop. */
import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { Pose } from '../animation/pose';
import { solvePose, type BoneTransforms } from '../animation/rig';
import { BRAND_COLORS } from '../brand';
import { FLOOR_FORESHORTENING, fitCamera, projectPoint, type Camera, type Layout } from './camera';
import { skinVertices } from './skinning';
import { VIDEO_QUALITY, renderSprite } from './sprite';
import type { Fighter } from '../model/fighter';
import type { BoneName } from '../model/skeleton';

/** The floor shadow under each bone. Its opacity falls to 1/e when the bone is `fadeHeight` metres up. */
const FLOOR_SHADOWS: { bone: BoneName; radius: number; opacity: number; fadeHeight: number }[] = [
  { bone: 'pelvis', radius: 0.6, opacity: 0.45, fadeHeight: 2 },
  { bone: 'leftFoot', radius: 0.19, opacity: 0.65, fadeHeight: 0.25 },
  { bone: 'rightFoot', radius: 0.19, opacity: 0.65, fadeHeight: 0.25 },
  { bone: 'leftToes', radius: 0.17, opacity: 0.85, fadeHeight: 0.25 },
  { bone: 'rightToes', radius: 0.17, opacity: 0.85, fadeHeight: 0.25 },
];

/** Fills an ellipse whose opacity falls smoothly from `opacity` at the center to 0 at the edge. */
function fillSoftEllipse(
  context: SKRSContext2D,
  [x, y, radiusX, radiusY]: number[],
  rgb: string,
  opacity: number,
): void {
  const stopCount = 12;
  context.save();
  context.transform(radiusX, 0, 0, radiusY, x, y);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (let stop = 0; stop <= stopCount; stop++) {
    const falloff = (1 + Math.cos((Math.PI * stop) / stopCount)) / 2;
    gradient.addColorStop(stop / stopCount, `rgba(${rgb}, ${(opacity * falloff).toFixed(3)})`);
  }
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

function createBackdrop({ width, height, margins }: Layout): Canvas {
  const backdrop = createCanvas(width, height);
  const context = backdrop.getContext('2d');
  const floorY = height * (1 - margins.bottom) - width * 0.035;
  context.fillStyle = BRAND_COLORS.backdrop;
  context.fillRect(0, 0, width, height);
  fillSoftEllipse(
    context,
    [width / 2, height * 0.47, Math.max(width, height * 0.75) * 0.56, height * 0.55],
    '84, 86, 100',
    0.85,
  );
  fillSoftEllipse(context, [width / 2, floorY, width * 0.53, width * 0.125], '96, 98, 112', 0.6);
  return backdrop;
}

function drawFloorShadow(context: SKRSContext2D, camera: Camera, bones: BoneTransforms): void {
  for (const { bone, radius, opacity, fadeHeight } of FLOOR_SHADOWS) {
    const { position } = bones[bone];
    const { x, y } = projectPoint(camera, position.clone().setY(0));
    const pixelRadius = radius * camera.scale;
    fillSoftEllipse(
      context,
      [x, y, pixelRadius, pixelRadius * FLOOR_FORESHORTENING],
      '8, 8, 12',
      opacity * Math.exp(-position.y / fadeHeight),
    );
  }
}

/** Returns the camera at `azimuth` that fits all of `poses` into `layout`. */
export function framePoses(fighter: Fighter, poses: Pose[], azimuth: number, layout: Layout): Camera {
  const positionSets = poses.map((pose) => skinVertices(fighter, solvePose(fighter.joints, pose)));
  return fitCamera(azimuth, positionSets, layout);
}

const roundNumber = (_key: string, value: unknown) =>
  typeof value === 'number' ? Math.round(value * 1e4) : value;

/** Returns a function that renders a frame. It caches frames by pose and camera, so callers must not draw on them. */
export function createFrameRenderer(fighter: Fighter, layout: Layout, quality = VIDEO_QUALITY) {
  const backdrop = createBackdrop(layout);
  const frameCache = new Map<string, Canvas>();
  return function renderFrame(pose: Pose, camera: Camera): Canvas {
    const cacheKey = JSON.stringify([pose, camera], roundNumber);
    const cachedFrame = frameCache.get(cacheKey);
    if (cachedFrame) return cachedFrame;

    const frame = createCanvas(layout.width, layout.height);
    const context = frame.getContext('2d');
    const bones = solvePose(fighter.joints, pose);
    const { image, origin } = renderSprite(fighter, bones, camera, quality);
    context.drawImage(backdrop, 0, 0);
    drawFloorShadow(context, camera, bones);
    context.drawImage(image, origin.x, origin.y);
    frameCache.set(cacheKey, frame);
    return frame;
  };
}
