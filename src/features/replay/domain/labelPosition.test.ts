import { buildPoseFrame } from '@test/factories/poseTrack';

import { calculateLabelPosition } from './labelPosition';

const VIEW = { left: 0, top: 0, width: 400, height: 400 };

/** Positions a label of 100×20 for a target of 40×40 at (`targetX`, 100), with the body at x=200. */
function positionLabel(targetX: number) {
  const targetPolygon = [
    [targetX / 400, 0.25],
    [(targetX + 40) / 400, 0.35],
  ];
  const measuredFrame = {
    ...buildPoseFrame(0),
    repetitionIndex: 0,
    landmarkIndex: 0,
    targetLabel: '',
    targetPolygon,
  };
  const { x, y } = calculateLabelPosition(measuredFrame, VIEW, VIEW, { width: 100, height: 20 });
  return [Math.round(x), Math.round(y)];
}

test('labels a target on the right of the body from the right', () => {
  expect(positionLabel(200)).toEqual([262, 110]);
});

test('labels a target on the left of the body from the left', () => {
  expect(positionLabel(140)).toEqual([18, 110]);
});

test('labels a target at the edge of the view from below', () => {
  expect(positionLabel(340)).toEqual([292, 162]);
});
