import type { UseQueryResult } from '@tanstack/react-query';
import { Redirect } from 'expo-router';

import type { Submission } from '@/infrastructure/http/api.gen';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';

/** The screen for a submission that is loading, unavailable or without a verdict. */
export function SubmissionFallback({ title, query }: { title: string; query: UseQueryResult<Submission> }) {
  return (
    <StackScreenLayout title={title}>
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[240]} />}>
        {({ id }) => <Redirect href={`/submission/${id}/progress`} />}
      </QueryContent>
    </StackScreenLayout>
  );
}
