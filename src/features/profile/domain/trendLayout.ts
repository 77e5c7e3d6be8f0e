import type { TrendPoint } from '@/infrastructure/http/api.gen';
import { clamp } from '@/shared/domain/clamp';

export const CHART_HEIGHT = 196;
/** The top holds the selected point's label, and the left and bottom hold the axis labels. */
export const CHART_PADDING = { top: 44, right: 6, bottom: 24, left: 28 };

const SCORE_AXIS_STEP = 20;
const MAX_SCORE_AXIS_START = 60;

export type PlottedPoint = TrendPoint & { x: number; y: number };

export interface TrendLayout {
  /** The score axis runs from `minScore` to 100. */
  minScore: number;
  columnWidth: number;
  points: PlottedPoint[];
}

/**
 * Centres each point in a column of its own. On a true time axis the results of one session would
 * overlap, and could not be touched one by one.
 */
export function calculateTrendLayout(points: TrendPoint[], chartWidth: number): TrendLayout {
  const lowestScore = Math.min(MAX_SCORE_AXIS_START, ...points.map((point) => point.score));
  const minScore = Math.floor(lowestScore / SCORE_AXIS_STEP) * SCORE_AXIS_STEP;
  const columnWidth = (chartWidth - CHART_PADDING.left - CHART_PADDING.right) / points.length;
  const plotHeight = CHART_HEIGHT - CHART_PADDING.top - CHART_PADDING.bottom;
  return {
    minScore,
    columnWidth,
    points: points.map((point, index) => ({
      ...point,
      x: CHART_PADDING.left + (index + 0.5) * columnWidth,
      y: CHART_PADDING.top + (plotHeight * (100 - point.score)) / (100 - minScore),
    })),
  };
}

export function findNearestPointIndex({ columnWidth, points }: TrendLayout, x: number): number {
  const columnIndex = Math.floor((x - CHART_PADDING.left) / columnWidth);
  return clamp(columnIndex, 0, points.length - 1);
}
