import type { Submission, SubmissionErrorCode } from '@/infrastructure/http/api.gen';
import { getApiErrorCode, isTransientError } from '@/infrastructure/http/apiError';

import type { DraftStorage } from './draftStorage';
import { dispatchUploadAction } from './uploadStore';
import { cancelSubmission, createSubmission, fetchSubmission, retrySubmission } from '../api/submissionsApi';
import { uploadFile, type UploadResult } from '../api/uploadFile';
import type { Draft, UploadAction } from '../domain/upload';

const CLIP_LIMIT_CODES: SubmissionErrorCode[] = ['clip_too_short', 'clip_too_long', 'clip_too_large'];

export interface SendContext {
  storage: DraftStorage;
  /** Receives each state of a submission that the server returns. */
  onSubmission: (submission: Submission) => void;
}

/** After `unauthenticated`, the request is repeated at the next sign-in. */
function isRepeatable(error: unknown): boolean {
  return isTransientError(error) || getApiErrorCode(error) === 'unauthenticated';
}

async function prepareSubmission({
  id,
  lessonId,
  source,
  durationSec,
  sizeBytes,
}: Draft): Promise<Submission> {
  const submission = await createSubmission({ id, lessonId, source, durationSec, sizeBytes });
  // The server gives up on an upload that has been idle for long.
  return submission.errorCode === 'upload_failed' ? retrySubmission(id) : submission;
}

async function sendClip(
  { id, sizeBytes }: Draft,
  uploadUrl: string,
  storage: DraftStorage,
  signal: AbortSignal,
): Promise<UploadResult> {
  const file = await storage.openClip(id).catch(() => null);
  if (!file) return 'refused';
  const onProgress = (sentBytes: number) => dispatchUploadAction({ type: 'progressed', id, sentBytes });
  return uploadFile({ file, sizeBytes, uploadUrl, signal, onProgress }).finally(() => file.close());
}

/** Makes one attempt, and returns its outcome. Every step is idempotent, so any attempt may be repeated. */
export async function sendDraft(
  draft: Draft,
  { storage, onSubmission }: SendContext,
  signal: AbortSignal,
): Promise<UploadAction> {
  const { id } = draft;
  try {
    const submission = await prepareSubmission(draft);
    onSubmission(submission);
    if (submission.uploadUrl !== null) {
      const result = await sendClip(draft, submission.uploadUrl, storage, signal);
      if (result === 'interrupted') return { type: 'interrupted', id };
      if (result === 'refused') return { type: 'refused', id, errorCode: 'upload_failed' };
      onSubmission(await fetchSubmission(id));
    }
    return { type: 'removed', id };
  } catch (error) {
    if (isRepeatable(error)) return { type: 'interrupted', id };
    const apiErrorCode = getApiErrorCode(error);
    if (apiErrorCode === 'submission_deleted') return { type: 'removed', id };
    const errorCode = CLIP_LIMIT_CODES.find((code) => code === apiErrorCode) ?? 'upload_failed';
    return { type: 'refused', id, errorCode };
  }
}

export async function sendCancellation({ id }: Draft, { onSubmission }: SendContext): Promise<UploadAction> {
  try {
    onSubmission(await cancelSubmission(id));
    return { type: 'removed', id };
  } catch (error) {
    // A refusal means that the server never saw the draft, or already holds the whole clip.
    return isRepeatable(error) ? { type: 'interrupted', id } : { type: 'removed', id };
  }
}
