/** The app's colors and its mark: a rounded M under a ring. */
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

export const BRAND_COLORS = {
  red: '#D71113',
  darkRed: '#A21D22',
  gold: '#F5B83D',
  ink: '#16161A',
  white: '#FFFFFF',
  backdrop: '#1B1B20',
};

/** Height of the mark in the units of the paths in `drawMark`, whose origin is the mark's center. */
const MARK_HEIGHT = 550;

/** Draws the mark `height` pixels tall at the center of the canvas. */
export function drawMark(context: SKRSContext2D, height: number, ringColor = BRAND_COLORS.gold): void {
  context.save();
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.scale(height / MARK_HEIGHT, height / MARK_HEIGHT);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.lineWidth = 82;
  context.strokeStyle = BRAND_COLORS.white;
  context.stroke(new Path2D('M-187 234V-30L0 148L187 -30V234'));
  context.lineWidth = 44;
  context.strokeStyle = ringColor;
  context.beginPath();
  context.ellipse(0, -190, 187, 63, 0, 0, 2 * Math.PI);
  context.stroke();
  context.restore();
}
