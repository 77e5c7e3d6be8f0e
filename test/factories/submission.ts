import type {
  AnalysisResult,
  CriterionResult,
  Growth,
  Submission,
  SubmissionList,
  SubmissionStatus,
} from '@/infrastructure/http/api.gen';

export function buildCriterionResult(overrides: Partial<CriterionResult> = {}): CriterionResult {
  return {
    criterionId: 'jab.guard',
    title: 'Rear hand stays home',
    category: 'guard',
    score: 80,
    passThreshold: 60,
    passed: true,
    isEstimated: false,
    comment: 'Your rear hand stayed at your face.',
    evidenceTimeMs: 1000,
    evidence: { repetitionIndex: 0, landmarkIndex: 16, targetLabel: 'Guard height', targetPolygon: [] },
    ...overrides,
  };
}

export function buildGrowth(overrides: Partial<Growth> = {}): Growth {
  return {
    xp: { kind: 'first_pass', baseXp: 100, styleName: 'Muay Tae', styleWeight: 1, multiplier: 1 },
    before: { totalXp: 0, level: 1, levelStartXp: 0, nextLevelXp: 100 },
    after: { totalXp: 80, level: 1, levelStartXp: 0, nextLevelXp: 100 },
    newRank: null,
    previousScore: null,
    isPersonalBest: false,
    categoryChanges: [],
    weapon: { category: 'punch', passedCount: 1, lessonCount: 5 },
    unlockedLessons: [],
    milestones: [],
    ...overrides,
  };
}

export function buildAnalysisResult(overrides: Partial<AnalysisResult> = {}): AnalysisResult {
  return {
    submissionId: 'submission-1',
    verdict: 'pass',
    overallScore: 80,
    criterionResults: [buildCriterionResult()],
    repetitions: [{ startMs: 700, peakMs: 1000, endMs: 1400, score: 80, passed: true }],
    facing: 'right',
    summary: 'Every criterion passed',
    tip: 'Keep your rear hand up. Touch your eyebrow with the glove as you jab.',
    tipCriterionId: 'jab.guard',
    xpAwarded: 80,
    modelVersion: 'test',
    growth: buildGrowth(),
    ...overrides,
  };
}

/** A first pass of the jab, with its playback copy. */
export function buildSubmission(overrides: Partial<Submission> = {}): Submission {
  const id = overrides.id ?? 'submission-1';
  return {
    id,
    userId: 'user-1',
    lessonId: 'jab',
    lessonTitle: 'Jab',
    durationSec: 3,
    source: 'record',
    status: 'done',
    errorCode: null,
    errorDetail: null,
    uploadUrl: null,
    clipUrl: `https://api.example.com/media/${id}.mp4`,
    thumbnailUrl: `https://api.example.com/media/${id}.jpg`,
    result: buildAnalysisResult({ submissionId: id }),
    createdAt: '2027-01-07T12:00:00Z',
    ...overrides,
  };
}

/** A submission without a verdict or media. */
export function buildSubmissionWithStatus(
  status: Exclude<SubmissionStatus, 'done'>,
  overrides: Partial<Submission> = {},
): Submission {
  const uploadUrl = status === 'uploading' ? 'https://api.example.com/uploads/1' : null;
  return buildSubmission({
    status,
    uploadUrl,
    clipUrl: null,
    thumbnailUrl: null,
    result: null,
    ...overrides,
  });
}

export function buildSubmissionList(items: Submission[], nextCursor: string | null = null): SubmissionList {
  return { items, nextCursor };
}
