import type { Draft } from '@/features/submissions/domain/upload';

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    id: 'submission-1',
    lessonId: 'jab',
    lessonTitle: 'Jab',
    source: 'record',
    durationSec: 8,
    sizeBytes: 2_000_000,
    createdAt: '2027-01-07T12:00:00Z',
    ...overrides,
  };
}
