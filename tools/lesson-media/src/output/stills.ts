/** Posters on the studio backdrop and transparent cut-outs. */
import { writeFile } from 'node:fs/promises';

import type { Pose } from '../animation/pose';
import { solvePose } from '../animation/rig';
import type { Appearance, Fighter } from '../model/fighter';
import { fitCamera, type Layout } from '../render/camera';
import { skinVertices } from '../render/skinning';
import { STILL_QUALITY, renderSprite } from '../render/sprite';
import { createFrameRenderer, framePoses } from '../render/studio';

export interface Still {
  appearance: Appearance;
  pose: Pose;
  azimuth: number;
  /** Pixels. Defaults to 720. */
  cutoutHeight?: number;
}

const POSTER_LAYOUT: Layout = { width: 960, height: 960, margins: { top: 0.07, bottom: 0.1, side: 0.07 } };
const WEBP_QUALITY = 90;

export async function writePoster(path: string, fighter: Fighter, { pose, azimuth }: Still): Promise<void> {
  const renderFrame = createFrameRenderer(fighter, POSTER_LAYOUT, STILL_QUALITY);
  const bones = solvePose(fighter.joints, pose);
  // Framing the floor as well keeps a jump in the air.
  const floorPoint = Float32Array.from(bones.pelvis.position.clone().setY(0));
  const image = renderFrame(
    pose,
    fitCamera(azimuth, [skinVertices(fighter, bones), floorPoint], POSTER_LAYOUT),
  );
  await writeFile(path, await image.encode('webp', WEBP_QUALITY));
}

export async function writeCutout(
  path: string,
  fighter: Fighter,
  { pose, azimuth, cutoutHeight: height = 720 }: Still,
): Promise<void> {
  const layout = { width: 2 * height, height, margins: { top: 0, bottom: 0, side: 0 } };
  const camera = framePoses(fighter, [pose], azimuth, layout);
  const { image } = renderSprite(fighter, solvePose(fighter.joints, pose), camera, STILL_QUALITY);
  await writeFile(path, await image.encode('webp', WEBP_QUALITY));
}
