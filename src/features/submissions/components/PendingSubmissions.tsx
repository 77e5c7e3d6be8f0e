import { ListCard } from '@/shared/ui/ListCard';
import { SectionHeader } from '@/shared/ui/SectionHeader';

import { SubmissionRow } from './SubmissionRow';
import { isPending, mergeDrafts } from '../domain/submissionSummary';
import { useSubmissionList } from '../queries/useSubmissionList';
import { useDrafts } from '../queue/uploadStore';

/** The drafts and the submissions that await their outcome. Renders nothing when there are none. */
export function PendingSubmissions() {
  const submissions = mergeDrafts(useSubmissionList().data?.filter(isPending) ?? [], useDrafts());
  if (submissions.length === 0) return null;
  return (
    <>
      <SectionHeader title="In progress" />
      <ListCard>
        {submissions.map((submission) => (
          <SubmissionRow key={submission.id} submission={submission} />
        ))}
      </ListCard>
    </>
  );
}
