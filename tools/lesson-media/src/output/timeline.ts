/** The edit of a teaching video: what each frame shows, and the captions that go with it. */
import { MathUtils } from 'three';

import {
  FRAME_RATE,
  getDuration,
  listFrameTimes,
  padWithIdle,
  samplePose,
  type Motion,
} from '../animation/motion';
import type { Pose } from '../animation/pose';
import type { Lesson, Pause } from '../lessons/lesson';

export interface TimelineFrame {
  pose: Pose;
  /** The camera's position between the front view (0) and the side view (1). */
  orbitFraction: number;
  highlight?: { pause: Pause; progress: number; opacity: number };
}

type CaptionLabel = { text: string } | { criterion: string };
export type Caption = { startMs: number; endMs: number } & CaptionLabel;

export interface Segment {
  frames: TimelineFrame[];
  label: CaptionLabel;
}

/** Durations in seconds. */
const MAX_VIDEO_DURATION = 24.5;
const MAX_PAUSE_DURATION = 2;
const MAX_SLOW_MOTION_DURATION = 4.8;
const ORBIT_DURATION = 0.9;
const HIGHLIGHT_ENTRANCE_DURATION = 0.35;
const HIGHLIGHT_FADE_DURATION = 0.15;
const MIN_CAPTION_DURATION = 0.7;

const SLOW_MOTION_RATE = 0.28;
const SLOW_MOTION_LABEL = { text: 'Slow motion' };

function createFullSpeedFrames(motion: Motion): TimelineFrame[] {
  const padded = padWithIdle(motion);
  return listFrameTimes(getDuration(padded)).map((time) => ({
    pose: samplePose(padded, time),
    orbitFraction: 0,
  }));
}

/** The fighter returns from the last pose to the first while the camera moves, which hides any distance travelled. */
function createOrbitFrames(motion: Motion, startFraction: number, endFraction: number): TimelineFrame[] {
  const reset: Motion = [
    [0, samplePose(motion, getDuration(motion))],
    [ORBIT_DURATION, samplePose(motion, 0)],
  ];
  return listFrameTimes(ORBIT_DURATION).map((time) => ({
    pose: samplePose(reset, time),
    orbitFraction: MathUtils.lerp(startFraction, endFraction, MathUtils.smoothstep(time, 0, ORBIT_DURATION)),
  }));
}

function createSlowMotionFrames(
  motion: Motion,
  startTime: number,
  endTime: number,
  rate: number,
): TimelineFrame[] {
  return listFrameTimes((endTime - startTime) / rate).map((time) => ({
    pose: samplePose(motion, startTime + time * rate),
    orbitFraction: 1,
  }));
}

function createPauseFrames(motion: Motion, pause: Pause, duration: number): TimelineFrame[] {
  const pose = samplePose(motion, pause.time);
  return listFrameTimes(duration).map((time) => ({
    pose,
    orbitFraction: 1,
    highlight: {
      pause,
      progress: MathUtils.smoothstep(time, 0, HIGHLIGHT_ENTRANCE_DURATION),
      opacity: MathUtils.smoothstep(Math.min(time, duration - time), 0, HIGHLIGHT_FADE_DURATION),
    },
  }));
}

/** Full speed, then slow motion from the side with a pause at each criterion, then full speed again. */
export function createTimeline({ motion, pauses }: Lesson): Segment[] {
  const motionDuration = getDuration(motion);
  const fullSpeedFrames = createFullSpeedFrames(motion);
  const rate = Math.max(SLOW_MOTION_RATE, motionDuration / MAX_SLOW_MOTION_DURATION);
  const movingDuration = 2 * (fullSpeedFrames.length / FRAME_RATE + ORBIT_DURATION) + motionDuration / rate;
  const pauseDuration = Math.min(MAX_PAUSE_DURATION, (MAX_VIDEO_DURATION - movingDuration) / pauses.length);
  const stopTimes = [...pauses.map(({ time }) => time), motionDuration];
  return [
    { frames: fullSpeedFrames, label: { text: 'Full speed' } },
    {
      frames: [...createOrbitFrames(motion, 0, 1), ...createSlowMotionFrames(motion, 0, stopTimes[0], rate)],
      label: SLOW_MOTION_LABEL,
    },
    ...pauses.flatMap((pause, index): Segment[] => {
      const label = { criterion: pause.criterion };
      const pauseFrames = createPauseFrames(motion, pause, pauseDuration);
      const slowFrames = createSlowMotionFrames(motion, pause.time, stopTimes[index + 1], rate);
      if (slowFrames.length < MIN_CAPTION_DURATION * FRAME_RATE)
        return [{ frames: [...pauseFrames, ...slowFrames], label }];
      return [
        { frames: pauseFrames, label },
        { frames: slowFrames, label: SLOW_MOTION_LABEL },
      ];
    }),
    { frames: [...createOrbitFrames(motion, 1, 0), ...fullSpeedFrames], label: { text: 'Full speed again' } },
  ];
}

/** Returns gapless captions that cover the whole video. */
export function createCaptions(timeline: Segment[]): Caption[] {
  const convertToMs = (frameCount: number) => Math.round((frameCount * 1000) / FRAME_RATE);
  const captions: Caption[] = [];
  let frameCount = 0;
  for (const { frames, label } of timeline) {
    const startMs = convertToMs(frameCount);
    frameCount += frames.length;
    captions.push({ startMs, endMs: convertToMs(frameCount), ...label });
  }
  return captions;
}
