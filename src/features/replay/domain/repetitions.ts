import type { AnalysisResult, PoseFrame } from '@/infrastructure/http/api.gen';

import { addHeadroom, type Bounds, calculateBounds } from './crop';
import { listEvidencePoints } from './evidence';
import { listLandmarks } from './timeline';

/** The time in stance that is shown before and after a rep. */
export const STANCE_MARGIN_MS = 500;

/** Where playback starts. It skips the user's walk away from the phone. */
export function getLeadInTimeMs({ repetitions }: AnalysisResult): number {
  return Math.max(0, (repetitions[0]?.startMs ?? 0) - STANCE_MARGIN_MS);
}

/** The part of the frame that holds the body during every rep, and every criterion's evidence. */
export function calculateRepetitionBounds(result: AnalysisResult, frames: PoseFrame[]): Bounds {
  const points = [
    ...result.repetitions.flatMap(({ startMs, endMs }) => listLandmarks(frames, startMs, endMs)),
    ...result.criterionResults.flatMap((criterion) => listEvidencePoints(criterion, frames)),
  ];
  return addHeadroom(calculateBounds(points));
}
