import type { ReplayClip } from '@/features/replay';
import { formatDateTime } from '@/features/submissions';
import type { AnalysisResult, Facing, ReferenceClip, Repetition } from '@/infrastructure/http/api.gen';

import type { ScoredSubmission } from './scoredSubmission';

/** What a rep is compared against: an earlier attempt, or the coach's reference. */
export interface Baseline {
  id: string;
  label: string;
  clip: ReplayClip;
  peakMs: number;
  facing: Facing;
  overallScore: number;
  /** By criterion id, without the estimated ones. */
  criterionScores: Record<string, number>;
}

export const COACH_BASELINE_ID = 'coach';

/** The scores are medians over a clip's reps, so the rep nearest to the overall score represents them. */
export function selectTypicalRepetition({ repetitions, overallScore }: AnalysisResult): Repetition {
  const getDistance = (repetition: Repetition) => Math.abs(repetition.score - overallScore);
  return repetitions.reduce((typical, repetition) =>
    getDistance(repetition) < getDistance(typical) ? repetition : typical,
  );
}

export function buildCoachBaseline(reference: ReferenceClip): Baseline {
  const { peakMs, facing, overallScore, criterionScores } = reference;
  return {
    id: COACH_BASELINE_ID,
    label: 'Coach',
    clip: reference,
    peakMs,
    facing,
    overallScore,
    criterionScores,
  };
}

export function buildAttemptBaseline(submission: ScoredSubmission): Baseline {
  const { result } = submission;
  const measuredCriteria = result.criterionResults.filter((criterion) => !criterion.isEstimated);
  return {
    id: submission.id,
    label: formatDateTime(submission.createdAt),
    clip: submission,
    peakMs: selectTypicalRepetition(result).peakMs,
    facing: result.facing,
    overallScore: result.overallScore,
    criterionScores: Object.fromEntries(
      measuredCriteria.map(({ criterionId, score }) => [criterionId, score]),
    ),
  };
}
