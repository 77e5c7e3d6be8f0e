/** The app icon and its variants. */
import { writeFile } from 'node:fs/promises';

import { createCanvas } from '@napi-rs/canvas';

import { BRAND_COLORS, drawMark } from '../brand';

interface Icon {
  size: number;
  /** The mark's height as a fraction of `size`. */
  markFraction: number;
  isOpaque?: boolean;
  ringColor?: string;
}

/** Android masks an adaptive icon to as little as a circle of 61% of its size. */
const ADAPTIVE_ICON = { size: 1024, markFraction: 0.4 };

export const ICONS: Record<string, Icon> = {
  icon: { size: 1024, markFraction: 0.6, isOpaque: true },
  'adaptive-icon': ADAPTIVE_ICON,
  'adaptive-icon-monochrome': { ...ADAPTIVE_ICON, ringColor: BRAND_COLORS.white },
  'splash-icon': { size: 1024, markFraction: 0.66 },
  favicon: { size: 96, markFraction: 0.74, isOpaque: true },
};

export async function writeIcon(
  path: string,
  { size, markFraction, isOpaque, ringColor }: Icon,
): Promise<void> {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (isOpaque) {
    context.fillStyle = BRAND_COLORS.darkRed;
    context.fillRect(0, 0, size, size);
  }
  drawMark(context, size * markFraction, ringColor);
  await writeFile(path, await canvas.encode('png'));
}
