import { calculateBounds, cropToBounds, projectPoint } from './crop';

const VIEW_SIZE = { width: 400, height: 320 };
const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };
const BODY_BOUNDS = { minX: 0.4, minY: 0.4, maxX: 0.5, maxY: 0.7 };

describe.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('%s video', (_, frameSize) => {
  const picture = cropToBounds(frameSize, BODY_BOUNDS, VIEW_SIZE);

  test('keeps its aspect ratio', () => {
    expect(picture.width / picture.height).toBeCloseTo(frameSize.width / frameSize.height);
  });

  test('has the body in the centre of the view', () => {
    expect(projectPoint(picture, [0.45, 0.55])).toEqual({ x: expect.closeTo(200), y: expect.closeTo(160) });
  });

  test('has the body at about four fifths of the view height', () => {
    expect((0.3 * picture.height) / VIEW_SIZE.height).toBeCloseTo(0.8, 1);
  });
});

test('uncovers no backdrop for a body at the edge of the frame', () => {
  expect(cropToBounds(LANDSCAPE, { ...BODY_BOUNDS, minX: 0, maxX: 0.1 }, VIEW_SIZE).left).toBe(0);
});

test('gives up some margin to cover a view that is slightly wider than the picture', () => {
  const bounds = { minX: 0.3, minY: 0.2, maxX: 0.7, maxY: 0.8 };
  expect(cropToBounds(PORTRAIT, bounds, { width: 250, height: 320 }).width).toBeCloseTo(250);
});

test('fits the whole frame when there are no points', () => {
  expect(cropToBounds(PORTRAIT, calculateBounds([]), VIEW_SIZE)).toEqual({
    left: 110,
    top: 0,
    width: 180,
    height: 320,
  });
});

test('limits the bounds to the frame for points outside it', () => {
  const points = [
    [-0.2, 0.3],
    [0.6, 1.4],
  ];
  expect(calculateBounds(points)).toEqual({ minX: 0, minY: 0.3, maxX: 0.6, maxY: 1 });
});
