import type { Criterion, Lesson, LessonDetail, LessonProgress } from '@/infrastructure/http/api.gen';

export function buildLessonProgress(overrides: Partial<LessonProgress> = {}): LessonProgress {
  return { bestScore: 0, passed: false, attempts: 0, firstPassAt: null, ...overrides };
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'jab',
    title: 'Jab',
    thaiName: 'Mat Na',
    category: 'punch',
    difficulty: 1,
    videoUrl: 'https://media.example.com/jab/video.mp4',
    posterUrl: 'https://media.example.com/jab/poster.webp',
    figureUrl: 'https://media.example.com/jab/figure.webp',
    requiredXp: 0,
    baseXp: 100,
    styleWeights: {},
    styleWeight: 1,
    maxXp: 100,
    cameraSide: 'rear',
    status: 'available',
    progress: buildLessonProgress(),
    ...overrides,
  };
}

export function buildCriterion(overrides: Partial<Criterion> = {}): Criterion {
  return {
    id: 'jab.guard',
    lessonId: 'jab',
    title: 'Rear hand stays home',
    description: 'The rear glove stays on your cheek.',
    category: 'guard',
    weight: 1,
    passThreshold: 60,
    ...overrides,
  };
}

export function buildLessonDetail(overrides: Partial<LessonDetail> = {}): LessonDetail {
  return {
    ...buildLesson(),
    introduction: 'Your quickest punch.',
    steps: ['Stand tall.', 'Send your lead fist straight out.', 'Bring it back.'],
    safetyNote: null,
    criteria: [buildCriterion()],
    captions: [
      { startMs: 0, endMs: 3000, text: 'Full speed', criterionId: null },
      { startMs: 6000, endMs: 9000, text: 'Rear hand stays home', criterionId: 'jab.guard' },
    ],
    reference: {
      clipUrl: 'https://media.example.com/jab/reference.mp4',
      poseTrackUrl: 'https://media.example.com/jab/reference-track.json',
      peakMs: 1000,
      facing: 'right',
      overallScore: 95,
      criterionScores: { 'jab.guard': 95 },
    },
    lastTip: null,
    ...overrides,
  };
}
