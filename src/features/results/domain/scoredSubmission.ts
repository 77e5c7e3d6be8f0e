import type { AnalysisResult, Submission } from '@/infrastructure/http/api.gen';

export type ScoredSubmission = Submission & { result: AnalysisResult };

export function isScored(submission: Submission): submission is ScoredSubmission {
  return submission.result !== null;
}
