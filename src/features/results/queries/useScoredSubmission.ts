import { useLocalSearchParams } from 'expo-router';

import { useSubmission } from '@/features/submissions';
import { getApiErrorCode } from '@/infrastructure/http/apiError';

import { isScored } from '../domain/scoredSubmission';

/** The route's submission. `submission` is null unless it has a verdict and still exists on the server. */
export function useScoredSubmission({ isEnabled = true } = {}) {
  const { submissionId } = useLocalSearchParams<{ submissionId: string }>();
  const query = useSubmission(submissionId, { isEnabled });
  const isDeleted = getApiErrorCode(query.error) === 'not_found';
  return { query, submission: query.data && isScored(query.data) && !isDeleted ? query.data : null };
}
