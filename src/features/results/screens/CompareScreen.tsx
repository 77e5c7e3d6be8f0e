import { useState } from 'react';

import { useLesson } from '@/features/lessons';
import { ComparePlayer } from '@/features/replay';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { BaselinePicker } from '../components/BaselinePicker';
import { ComparisonTable } from '../components/ComparisonTable';
import { SubmissionFallback } from '../components/SubmissionFallback';
import { buildAttemptBaseline, buildCoachBaseline, selectTypicalRepetition } from '../domain/comparison';
import type { ScoredSubmission } from '../domain/scoredSubmission';
import { useEarlierAttempts } from '../queries/useEarlierAttempts';
import { useScoredSubmission } from '../queries/useScoredSubmission';

const TITLE = 'Compare';

export function CompareScreen() {
  const { query, submission } = useScoredSubmission();
  return submission ? (
    <Comparison submission={submission} />
  ) : (
    <SubmissionFallback title={TITLE} query={query} />
  );
}

/** Starts against the previous attempt at the lesson, or against the coach when there is none. */
function Comparison({ submission }: { submission: ScoredSubmission }) {
  const { result } = submission;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const earlierAttempts = useEarlierAttempts(submission);
  const lessonQuery = useLesson(submission.lessonId);

  if (earlierAttempts.isSearching) {
    return (
      <StackScreenLayout title={TITLE}>
        <Skeleton blockHeights={[240]} />
      </StackScreenLayout>
    );
  }

  const { attempts } = earlierAttempts;
  const attempt = selectedId === null ? attempts[0] : attempts.find(({ id }) => id === selectedId);
  const coachBaseline = lessonQuery.data && buildCoachBaseline(lessonQuery.data.reference);
  const baseline = attempt ? buildAttemptBaseline(attempt) : coachBaseline;
  const current = {
    label: 'This rep',
    clip: submission,
    facing: result.facing,
    repetition: selectTypicalRepetition(result),
  };

  return (
    <StackScreenLayout
      title={TITLE}
      media={baseline && <ComparePlayer key={baseline.id} current={current} baseline={baseline} />}
    >
      <BaselinePicker earlierAttempts={earlierAttempts} selectedAttempt={attempt} onSelect={setSelectedId} />
      {baseline ? (
        <ComparisonTable result={result} baseline={baseline} />
      ) : (
        <QueryContent query={lessonQuery}>{() => null}</QueryContent>
      )}
    </StackScreenLayout>
  );
}
