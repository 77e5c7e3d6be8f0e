import type { CriterionResult, Evidence, PoseFrame } from '@/infrastructure/http/api.gen';
import { snapToFrame } from '@/shared/video/frames';

import type { FramePoint } from './crop';
import { getLandmarks } from './timeline';

/** A criterion's evidence with the frame in which it was measured. */
export type MeasuredFrame = Evidence & PoseFrame;

/** Returns null for a criterion without evidence, such as an estimated one. */
export function findMeasuredFrame(criterion: CriterionResult, frames: PoseFrame[]): MeasuredFrame | null {
  if (criterion.evidence === null || criterion.evidenceTimeMs === null) return null;
  const timeMs = snapToFrame(frames, criterion.evidenceTimeMs);
  return { ...criterion.evidence, timeMs, landmarks: getLandmarks(frames, timeMs) };
}

/** The points that a crop must keep in view to show the criterion's evidence. */
export function listEvidencePoints(criterion: CriterionResult, frames: PoseFrame[]): FramePoint[] {
  const measuredFrame = findMeasuredFrame(criterion, frames);
  return measuredFrame ? [...measuredFrame.landmarks, ...measuredFrame.targetPolygon] : [];
}
