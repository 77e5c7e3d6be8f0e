/** A grid of small frames for reviewing a motion: the side view above the front view. */
import { writeFile } from 'node:fs/promises';

import { createCanvas } from '@napi-rs/canvas';

import { getDuration, samplePose } from '../animation/motion';
import type { Lesson } from '../lessons/lesson';
import type { Fighter } from '../model/fighter';
import { sampleRange } from '../model/primitives';
import type { Layout } from '../render/camera';
import { createFrameRenderer, framePoses } from '../render/studio';

const CELL: Layout = { width: 300, height: 340, margins: { top: 0.03, bottom: 0.06, side: 0.02 } };
const COLUMN_COUNT = 12;

export async function writeContactSheet(path: string, fighter: Fighter, lesson: Lesson): Promise<void> {
  const { motion, sideAzimuth, frontAzimuth } = lesson;
  const azimuths = [sideAzimuth, frontAzimuth];
  const poses = sampleRange(COLUMN_COUNT, (t) => samplePose(motion, t * getDuration(motion)));
  const renderFrame = createFrameRenderer(fighter, CELL);
  const sheet = createCanvas(CELL.width * COLUMN_COUNT, CELL.height * azimuths.length);
  const context = sheet.getContext('2d');
  for (const [row, azimuth] of azimuths.entries()) {
    const camera = framePoses(fighter, poses, azimuth, CELL);
    for (const [column, pose] of poses.entries()) {
      context.drawImage(renderFrame(pose, camera), column * CELL.width, row * CELL.height);
    }
  }
  await writeFile(path, await sheet.encode('png'));
}
