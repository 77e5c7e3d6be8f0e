import { formatPoint, type FramePoint, type PictureRect } from './crop';

/** Below this visibility the model has guessed the joint. */
const MIN_VISIBILITY = 0.5;

/** BlazePose landmark indexes. */
const LEFT = { shoulder: 11, elbow: 13, wrist: 15, hip: 23, knee: 25, ankle: 27, toe: 31 };
const RIGHT = { shoulder: 12, elbow: 14, wrist: 16, hip: 24, knee: 26, ankle: 28, toe: 32 };

const BONES: [number, number][] = [
  [LEFT.shoulder, RIGHT.shoulder],
  [LEFT.hip, RIGHT.hip],
  ...[LEFT, RIGHT].flatMap((side): [number, number][] => [
    [side.shoulder, side.elbow],
    [side.elbow, side.wrist],
    [side.shoulder, side.hip],
    [side.hip, side.knee],
    [side.knee, side.ankle],
    [side.ankle, side.toe],
  ]),
];
const JOINTS = [LEFT, RIGHT].flatMap((side) => [
  side.shoulder,
  side.elbow,
  side.wrist,
  side.hip,
  side.knee,
  side.ankle,
]);

/** SVG path data. */
export interface SkeletonPaths {
  bones: string;
  /** The bones that end in a guessed joint. */
  hiddenBones: string;
  /** One very short segment for each visible joint, which a round line cap draws as a dot. */
  joints: string;
}

function isVisible([, , visibility = 0]: FramePoint): boolean {
  return visibility >= MIN_VISIBILITY;
}

export function buildSkeletonPaths(landmarks: FramePoint[], picture: PictureRect): SkeletonPaths {
  const paths = { bones: '', hiddenBones: '', joints: '' };
  for (const [startIndex, endIndex] of BONES) {
    const start = landmarks[startIndex];
    const end = landmarks[endIndex];
    if (!start || !end) continue;
    const pathName = isVisible(start) && isVisible(end) ? 'bones' : 'hiddenBones';
    paths[pathName] += `M${formatPoint(picture, start)}L${formatPoint(picture, end)}`;
  }
  for (const index of JOINTS) {
    const joint = landmarks[index];
    if (joint && isVisible(joint)) paths.joints += `M${formatPoint(picture, joint)}h0.1`;
  }
  return paths;
}
