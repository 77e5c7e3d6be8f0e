import { useStore } from 'zustand';

import type { Repetition } from '@/infrastructure/http/api.gen';
import type { Clock } from '@/shared/video/clock';

import { StageBadge } from './StageBadge';

/** The number, the verdict and the score of the rep at the clock's position. */
export function RepetitionBadge({ clock, repetitions }: { clock: Clock; repetitions: Repetition[] }) {
  const index = useStore(clock, (timeMs) => repetitions.findLastIndex(({ startMs }) => startMs <= timeMs));
  const repetition = repetitions[index];
  if (!repetition) return null;
  return (
    <StageBadge label={`Rep ${index + 1} · ${repetition.passed ? 'Pass' : 'Fail'} · ${repetition.score}`} />
  );
}
