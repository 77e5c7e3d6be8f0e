/** Renders a lesson's timeline to a square video. */
import { isDeepStrictEqual } from 'node:util';

import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { createTimeline, type TimelineFrame } from './timeline';
import { encodeVideo } from './video-encoder';
import { locateLandmark, type Landmark } from '../animation/landmarks';
import { FRAME_RATE, samplePose } from '../animation/motion';
import { solvePose } from '../animation/rig';
import type { Lesson, Pause } from '../lessons/lesson';
import type { Fighter } from '../model/fighter';
import { sampleRange } from '../model/primitives';
import { interpolateCamera, projectPoint, type Camera, type Layout } from '../render/camera';
import { drawMarker, type Marker } from '../render/marker';
import { createFrameRenderer, framePoses } from '../render/studio';

/** The player draws its caption in the top margin and its controls in the bottom margin. */
const LAYOUT: Layout = { width: 960, height: 960, margins: { top: 0.09, bottom: 0.145, side: 0.06 } };
const MAX_STREAM_BITS = 1_150_000 * 8;
const RATE_BUFFER_BITS = 1_000_000;
/** The last frames dissolve into the first one, so a technique that travels loops without a jump. */
const LOOP_DISSOLVE_FRAME_COUNT = 8;

function locateMarker(fighter: Fighter, { motion }: Lesson, pause: Pause, camera: Camera): Marker {
  const projectLandmark = (landmark: Landmark, time = pause.time) =>
    projectPoint(camera, locateLandmark(solvePose(fighter.joints, samplePose(motion, time)), landmark));
  if ('ring' in pause) return { shape: 'ring', points: [projectLandmark(pause.ring)] };
  if ('line' in pause)
    return { shape: 'line', points: pause.line.map((landmark) => projectLandmark(landmark)) };
  const { trail, startTime, time } = pause;
  return {
    shape: 'arrow',
    points: sampleRange(24, (t) => projectLandmark(trail, startTime + t * (time - startTime))),
  };
}

function overlayImage(background: Canvas, foreground: Canvas, opacity: number): Canvas {
  const result = createCanvas(LAYOUT.width, LAYOUT.height);
  const context = result.getContext('2d');
  context.drawImage(background, 0, 0);
  context.globalAlpha = opacity;
  context.drawImage(foreground, 0, 0);
  return result;
}

function* generateFrames(fighter: Fighter, lesson: Lesson, frames: TimelineFrame[]): Generator<Canvas> {
  const keyPoses = lesson.motion.map(([, pose]) => pose);
  const frontCamera = framePoses(fighter, keyPoses, lesson.frontAzimuth, LAYOUT);
  const sideCamera = framePoses(fighter, keyPoses, lesson.sideAzimuth, LAYOUT);
  const renderFrame = createFrameRenderer(fighter, LAYOUT);

  function drawFrame({ pose, orbitFraction, highlight }: TimelineFrame): Canvas {
    const image = renderFrame(pose, interpolateCamera(frontCamera, sideCamera, orbitFraction));
    if (!highlight) return image;
    const layer = createCanvas(LAYOUT.width, LAYOUT.height);
    drawMarker(
      layer.getContext('2d'),
      locateMarker(fighter, lesson, highlight.pause, sideCamera),
      highlight.progress,
    );
    return overlayImage(image, layer, highlight.opacity);
  }

  const firstImage = drawFrame(frames[0]);
  let image = firstImage;
  for (const [frameIndex, frame] of frames.entries()) {
    if (!isDeepStrictEqual(frame, frames[frameIndex - 1])) image = drawFrame(frame);
    const dissolveOpacity = 1 - (frames.length - frameIndex) / LOOP_DISSOLVE_FRAME_COUNT;
    yield dissolveOpacity > 0 ? overlayImage(image, firstImage, dissolveOpacity) : image;
  }
}

export async function writeTeachingVideo(path: string, fighter: Fighter, lesson: Lesson): Promise<void> {
  const frames = createTimeline(lesson).flatMap((segment) => segment.frames);
  const maxBitRate = Math.floor((MAX_STREAM_BITS - RATE_BUFFER_BITS) / (frames.length / FRAME_RATE));
  const rateControl = ['-crf', '21', '-maxrate', `${maxBitRate}`, '-bufsize', `${RATE_BUFFER_BITS}`];
  await encodeVideo(path, generateFrames(fighter, lesson, frames), { ...LAYOUT, rateControl });
}
