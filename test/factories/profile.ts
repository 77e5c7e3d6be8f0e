import type { UserProfile } from '@/infrastructure/http/api.gen';

export function buildProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: 'user-1',
    authSubject: 'subject-1',
    email: 'trainee@example.com',
    displayName: 'Trainee',
    styleId: 'muay_tae',
    stance: 'orthodox',
    timeZone: 'UTC',
    totalXp: 0,
    level: 1,
    levelStartXp: 0,
    nextLevelXp: 100,
    rank: {
      id: 'white',
      name: 'White armband',
      description: 'The start.',
      color: '#FFFFFF',
      minLevel: 1,
      minXp: 0,
    },
    passedLessonCount: 0,
    lessonCount: 24,
    streakWeeks: 0,
    recommendedLessonId: 'jab',
    recommendationReason: 'A good place to start.',
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}
