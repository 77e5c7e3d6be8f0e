import { buildPoseFrame } from '@test/factories/poseTrack';

import { buildSkeletonPaths } from './skeleton';

const PICTURE = { left: 10, top: -20, width: 100, height: 200 };
const RIGHT_WRIST_INDEX = 16;
const WRIST_IN_VIEW = '100.0,30.0';

function buildPathsWithWrist(visibility: number) {
  const { landmarks } = buildPoseFrame(0);
  landmarks[RIGHT_WRIST_INDEX] = [0.9, 0.25, visibility];
  return buildSkeletonPaths(landmarks, PICTURE);
}

test('draws a joint at its position in the picture', () => {
  expect(buildPathsWithWrist(1).joints).toContain(WRIST_IN_VIEW);
});

test('draws a guessed joint only as the end of a hidden bone', () => {
  expect(buildPathsWithWrist(0.2)).toEqual({
    hiddenBones: expect.stringContaining(WRIST_IN_VIEW),
    bones: expect.not.stringContaining(WRIST_IN_VIEW),
    joints: expect.not.stringContaining(WRIST_IN_VIEW),
  });
});

test('draws nothing for a frame without a person', () => {
  expect(buildSkeletonPaths([], PICTURE)).toEqual({ bones: '', hiddenBones: '', joints: '' });
});
