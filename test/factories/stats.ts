import type {
  CategoryClip,
  CategoryProgress,
  CategoryStats,
  CriterionAverage,
  Milestone,
  ProfileStats,
  Rank,
  Trend,
  TrendPoint,
} from '@/infrastructure/http/api.gen';

import { buildProfile } from './profile';

const CATEGORIES = ['stance', 'guard', 'rotation', 'balance', 'extension', 'recovery'] as const;

export function buildRank(overrides: Partial<Rank> = {}): Rank {
  return {
    id: 'yellow',
    name: 'Yellow armband',
    description: 'Your basics are taking shape.',
    color: '#F5B83D',
    minLevel: 3,
    minXp: 400,
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: 'first_pass',
    title: 'First pass',
    description: 'Pass your first lesson.',
    progress: 0,
    target: 1,
    earnedAt: null,
    ...overrides,
  };
}

export function buildCriterionAverage(overrides: Partial<CriterionAverage> = {}): CriterionAverage {
  return {
    criterionId: 'jab.guard',
    title: 'Rear hand stays home',
    category: 'guard',
    lessonId: 'jab',
    lessonTitle: 'Jab',
    averageScore: 58,
    ...overrides,
  };
}

export function buildTrendPoint(overrides: Partial<TrendPoint> = {}): TrendPoint {
  return {
    time: '2027-01-04T12:00:00Z',
    score: 60,
    resultCount: 1,
    submissionId: 'submission-1',
    ...overrides,
  };
}

export function buildTrend(overrides: Partial<Trend> = {}): Trend {
  return { category: 'guard', period: 'four_weeks', points: [buildTrendPoint()], change: null, ...overrides };
}

/** All six categories. Those that are not in `scoredCategories` have no score. */
export function buildCategories(...scoredCategories: CategoryProgress[]): CategoryProgress[] {
  return CATEGORIES.map((category) => ({
    category,
    averageScore: null,
    startingScore: null,
    ...scoredCategories.find((progress) => progress.category === category),
  }));
}

/** The statistics of a user without results. */
export function buildStats(overrides: Partial<ProfileStats> = {}): ProfileStats {
  return {
    resultCount: 0,
    categories: buildCategories(),
    strengths: [],
    weaknesses: [],
    weakestCriteria: [],
    trends: [],
    weapons: [{ category: 'punch', passedCount: 0, lessonCount: 1 }],
    stylePathLessonIds: [],
    today: '2027-01-09',
    trainingDays: [],
    trainingDayCount: 0,
    milestones: [buildMilestone()],
    ranks: [buildProfile().rank, buildRank()],
    ...overrides,
  };
}

export function buildCategoryClip(overrides: Partial<CategoryClip> = {}): CategoryClip {
  return {
    submissionId: 'submission-1',
    lessonTitle: 'Jab',
    score: 58,
    comment: 'Your rear hand dropped to chest height.',
    thumbnailUrl: null,
    createdAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}

export function buildCategoryStats(overrides: Partial<CategoryStats> = {}): CategoryStats {
  return {
    category: 'guard',
    criteria: [],
    bestClip: null,
    latestClip: null,
    lessonIds: ['jab'],
    ...overrides,
  };
}
