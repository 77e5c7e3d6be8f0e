import { describeCameraSide } from './describeCameraSide';

test.each([
  ['lead', 'orthodox', 'Left'],
  ['rear', 'orthodox', 'Right'],
  ['lead', 'southpaw', 'Right'],
  ['rear', 'southpaw', 'Left'],
] as const)('names the %s side of the %s stance %s', (cameraSide, stance, expectedShoulder) => {
  expect(describeCameraSide(cameraSide, stance)).toBe(`${expectedShoulder} shoulder to the phone`);
});
