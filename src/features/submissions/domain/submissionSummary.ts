import type { Submission, SubmissionStatus } from '@/infrastructure/http/api.gen';

import type { Draft, Upload } from './upload';
import type { SubmissionFilters } from '../api/submissionsApi';

/** The fields that a draft and a submission share. */
export type SubmissionSummary = Pick<
  Submission,
  | 'id'
  | 'lessonId'
  | 'lessonTitle'
  | 'status'
  | 'errorCode'
  | 'errorDetail'
  | 'thumbnailUrl'
  | 'result'
  | 'createdAt'
>;

/** A submission as it stands on this phone. `upload` is set while the queue holds it. */
export type LiveSubmission = SubmissionSummary & { upload?: Upload };

const PENDING_STATUSES: SubmissionStatus[] = ['draft', 'uploading', 'queued', 'analysing'];

export function isPending({ status }: SubmissionSummary): boolean {
  return PENDING_STATUSES.includes(status);
}

export function summariseDraft({ id, lessonId, lessonTitle, createdAt }: Draft): SubmissionSummary {
  const emptyFields = { errorCode: null, errorDetail: null, thumbnailUrl: null, result: null };
  return { id, lessonId, lessonTitle, createdAt, status: 'draft', ...emptyFields };
}

/** While an upload is in the queue, its state is newer than the server's. */
export function applyUploadState(submission: SubmissionSummary, upload: Upload | undefined): LiveSubmission {
  if (!upload) return submission;
  const errorCode = upload.status === 'failed' ? upload.errorCode : null;
  return { ...submission, status: upload.status, errorCode, result: null, upload };
}

export function matchesFilters(
  submission: SubmissionSummary,
  { lessonId, verdict }: SubmissionFilters,
): boolean {
  return (
    (!lessonId || submission.lessonId === lessonId) && (!verdict || submission.result?.verdict === verdict)
  );
}

export function compareNewestFirst(first: SubmissionSummary, second: SubmissionSummary): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Adds the drafts that `submissions` lacks. The result is newest first. */
export function mergeDrafts(submissions: SubmissionSummary[], drafts: Draft[]): SubmissionSummary[] {
  const unlistedDrafts = drafts.filter((draft) => !submissions.some(({ id }) => id === draft.id));
  return [...unlistedDrafts.map(summariseDraft), ...submissions].sort(compareNewestFirst);
}
