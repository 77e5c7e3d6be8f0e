import { buildAnalysisResult, buildCriterionResult, buildSubmission } from '@test/factories/submission';

import { buildAttemptBaseline, selectTypicalRepetition } from './comparison';

test('selects the rep whose score is nearest to the overall score', () => {
  const repetitions = [95, 78, 40].map((score) => ({ startMs: 0, peakMs: 0, endMs: 0, score, passed: true }));
  expect(selectTypicalRepetition(buildAnalysisResult({ overallScore: 80, repetitions })).score).toBe(78);
});

test('leaves an estimated criterion out of a baseline', () => {
  const result = buildAnalysisResult({ criterionResults: [buildCriterionResult({ isEstimated: true })] });
  expect(buildAttemptBaseline({ ...buildSubmission(), result }).criterionScores).toEqual({});
});
