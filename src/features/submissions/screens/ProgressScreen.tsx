import { useLocalSearchParams } from 'expo-router';

import { getApiErrorCode } from '@/infrastructure/http/apiError';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { NoVerdictView } from '../components/NoVerdictView';
import { ProgressView } from '../components/ProgressView';
import { applyUploadState, summariseDraft } from '../domain/submissionSummary';
import { useSubmission } from '../queries/useSubmission';
import { useUpload, useUploadStore } from '../queue/uploadStore';

/** Analysis Progress, and every outcome without a verdict. */
export function ProgressScreen() {
  const { submissionId } = useLocalSearchParams<{ submissionId: string }>();
  const areDraftsLoaded = useUploadStore((state) => state.isLoaded);
  const upload = useUpload(submissionId);
  // The server may not know a submission that is still in the queue.
  const query = useSubmission(submissionId, { isEnabled: areDraftsLoaded && !upload });
  const serverSubmission = getApiErrorCode(query.error) === 'not_found' ? undefined : query.data;
  const submission = upload ? applyUploadState(summariseDraft(upload.draft), upload) : serverSubmission;

  if (!submission) {
    return (
      <StackScreenLayout title="Your rep">
        <QueryContent query={query} skeleton={<Skeleton blockHeights={[256, 160]} rowCount={0} />}>
          {() => null}
        </QueryContent>
      </StackScreenLayout>
    );
  }
  const hasNoVerdict = submission.status === 'failed' || submission.status === 'cancelled';
  return hasNoVerdict ? <NoVerdictView submission={submission} /> : <ProgressView submission={submission} />;
}
