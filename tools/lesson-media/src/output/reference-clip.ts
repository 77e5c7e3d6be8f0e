/** A plain side-on rep, framed like an upright phone recording. */
import { encodeVideo } from './video-encoder';
import { getDuration, listFrameTimes, padWithIdle, samplePose } from '../animation/motion';
import type { Clip } from '../lessons/lesson';
import type { Fighter } from '../model/fighter';
import type { Layout } from '../render/camera';
import { createFrameRenderer, framePoses } from '../render/studio';

const LAYOUT: Layout = { width: 720, height: 1280, margins: { top: 0.17, bottom: 0.21, side: 0.07 } };

export async function writeReferenceClip(path: string, fighter: Fighter, clip: Clip): Promise<void> {
  const motion = padWithIdle(clip.motion);
  const camera = framePoses(
    fighter,
    clip.motion.map(([, pose]) => pose),
    clip.sideAzimuth,
    LAYOUT,
  );
  const renderFrame = createFrameRenderer(fighter, LAYOUT);
  function* generateFrames() {
    for (const time of listFrameTimes(getDuration(motion)))
      yield renderFrame(samplePose(motion, time), camera);
  }
  await encodeVideo(path, generateFrames(), { ...LAYOUT, rateControl: ['-crf', '22'] });
}
