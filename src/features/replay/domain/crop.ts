import { clamp } from '@/shared/domain/clamp';

/** Margins as fractions of the body's longer side. The head and the gloves reach past the landmarks. */
const PREFERRED_MARGIN = 0.13;
const MIN_MARGIN = 0.08;
/** As a fraction of the body's height. */
const HEADROOM = 0.11;

export interface Size {
  width: number;
  height: number;
}

/** Where the whole video picture lies, relative to the view that clips it. */
export interface PictureRect extends Size {
  left: number;
  top: number;
}

/** [x, y] as fractions of the upright frame. A landmark has its visibility as a third value. */
export type FramePoint = number[];

/** In fractions of the upright frame. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The part of the frame that holds `points`, or the whole frame when there are none. */
export function calculateBounds(points: FramePoint[]): Bounds {
  if (points.length === 0) return { minX: 0, minY: 0, maxX: 1, maxY: 1 };
  const bounds = { minX: 1, minY: 1, maxX: 0, maxY: 0 };
  for (const [x = 0, y = 0] of points) {
    bounds.minX = clamp(x, 0, bounds.minX);
    bounds.minY = clamp(y, 0, bounds.minY);
    bounds.maxX = clamp(x, bounds.maxX, 1);
    bounds.maxY = clamp(y, bounds.maxY, 1);
  }
  return bounds;
}

/** Extends `bounds` upwards, so that a badge at the top of the view does not cover the head. */
export function addHeadroom(bounds: Bounds): Bounds {
  return { ...bounds, minY: Math.max(0, bounds.minY - HEADROOM * (bounds.maxY - bounds.minY)) };
}

/** Centres the span from `min` to `max` in the view, as far as that uncovers no edge of the picture. */
function calculateOffset(pictureLength: number, viewLength: number, min: number, max: number): number {
  if (pictureLength <= viewLength) return (viewLength - pictureLength) / 2;
  return clamp((viewLength - (min + max) * pictureLength) / 2, viewLength - pictureLength, 0);
}

/** Scales and moves a picture of `frameSize` so that `bounds`, with a margin, fills a view of `viewSize`. */
export function cropToBounds(frameSize: Size, bounds: Bounds, viewSize: Size): PictureRect {
  const bodyWidth = (bounds.maxX - bounds.minX) * frameSize.width;
  const bodyHeight = (bounds.maxY - bounds.minY) * frameSize.height;
  function calculateScale(margin: number): number {
    const marginsLength = 2 * margin * Math.max(bodyWidth, bodyHeight);
    return Math.min(
      viewSize.width / Math.min(bodyWidth + marginsLength, frameSize.width),
      viewSize.height / Math.min(bodyHeight + marginsLength, frameSize.height),
    );
  }
  // The margin shrinks where that lets the picture cover the view.
  const coverScale = Math.max(viewSize.width / frameSize.width, viewSize.height / frameSize.height);
  const canCover = coverScale <= calculateScale(MIN_MARGIN);
  const scale = Math.max(calculateScale(PREFERRED_MARGIN), canCover ? coverScale : 0);
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  return {
    left: calculateOffset(width, viewSize.width, bounds.minX, bounds.maxX),
    top: calculateOffset(height, viewSize.height, bounds.minY, bounds.maxY),
    width,
    height,
  };
}

/** Converts a point of the frame to the coordinates of the view. */
export function projectPoint(picture: PictureRect, [x = 0, y = 0]: FramePoint): { x: number; y: number } {
  return { x: picture.left + x * picture.width, y: picture.top + y * picture.height };
}

/** A point of the frame as an SVG coordinate pair. */
export function formatPoint(picture: PictureRect, point: FramePoint): string {
  const { x, y } = projectPoint(picture, point);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
