/** Keyframed motion and its interpolation. */
import { extendPose, type Pose, type PoseOverrides } from './pose';

export type Keyframe = [seconds: number, pose: Pose];
/** Keyframes in ascending time, starting at 0. */
export type Motion = Keyframe[];

export const FRAME_RATE = 30;
/** Seconds. */
const IDLE_DURATION = 0.7;

export const getDuration = (motion: Motion) => motion[motion.length - 1][0];

/** Returns the time of each frame of a clip that lasts `duration` seconds. */
export function listFrameTimes(duration: number): number[] {
  return Array.from(
    { length: Math.round(duration * FRAME_RATE) },
    (_, frameIndex) => frameIndex / FRAME_RATE,
  );
}

export function delayKeyframes(keyframes: Keyframe[], delay: number): Keyframe[] {
  return keyframes.map(([time, pose]) => [time + delay, pose]);
}

/** Applies `overrides` to the keyframes from `startTime` to `endTime`, inclusive. */
export function overrideKeyframes(
  motion: Motion,
  startTime: number,
  endTime: number,
  overrides: PoseOverrides,
): Motion {
  return motion.map(([time, pose]) => [
    time,
    time >= startTime && time <= endTime ? extendPose(pose, overrides) : pose,
  ]);
}

/** Adds IDLE_DURATION of gentle rocking in the first pose before `motion`, and in the last pose after it. */
export function padWithIdle(motion: Motion): Motion {
  const createRockedPose = (pose: Pose) => {
    const [x, y, z] = pose.pelvis.position;
    return extendPose(pose, { pelvis: { position: [x - 0.004, y - 0.007, z - 0.01] } });
  };
  const [, firstPose] = motion[0];
  const [duration, lastPose] = motion[motion.length - 1];
  return [
    [0, firstPose],
    [IDLE_DURATION / 2, createRockedPose(firstPose)],
    ...delayKeyframes(motion, IDLE_DURATION),
    [duration + 1.5 * IDLE_DURATION, createRockedPose(lastPose)],
    [duration + 2 * IDLE_DURATION, lastPose],
  ];
}

/** Monotone cubic between values[1] and values[2]. It never overshoots, so planted feet do not slide. */
function interpolateChannel(values: number[], times: number[], t: number): number {
  const slopes = [0, 1, 2].map(
    (index) => (values[index + 1] - values[index]) / (times[index + 1] - times[index] || 1),
  );
  const getTangent = (a: number, b: number) =>
    a * b > 0 ? ((2 * a * b) / (a + b)) * (times[2] - times[1]) : 0;
  const tangentTerm = getTangent(slopes[0], slopes[1]) * (1 - t) - getTangent(slopes[1], slopes[2]) * t;
  return values[1] + (values[2] - values[1]) * t * t * (3 - 2 * t) + t * (1 - t) * tangentTerm;
}

function interpolateTree<T>(nodes: T[], times: number[], t: number): T {
  if (typeof nodes[0] === 'number') return interpolateChannel(nodes as number[], times, t) as T;
  const result = structuredClone(nodes[0]);
  for (const key in result)
    result[key] = interpolateTree(
      nodes.map((node) => node[key]),
      times,
      t,
    );
  return result;
}

/** Returns the pose at `time` seconds, clamped to the first and last keyframe. */
export function samplePose(motion: Motion, time: number): Pose {
  const lastIndex = motion.length - 1;
  if (time <= 0) return motion[0][1];
  if (time >= getDuration(motion)) return motion[lastIndex][1];
  const endIndex = motion.findIndex(([keyframeTime]) => keyframeTime > time);
  const controls = [Math.max(endIndex - 2, 0), endIndex - 1, endIndex, Math.min(endIndex + 1, lastIndex)];
  const times = controls.map((index) => motion[index][0]);
  const poses = controls.map((index) => motion[index][1]);
  return interpolateTree(poses, times, (time - times[1]) / (times[2] - times[1]));
}
