import type { LiveSubmission } from './submissionSummary';

export type SubmissionAction = 'discard' | 'cancel' | 'retry' | 'filmAgain' | 'pickAnother' | 'remove';

export const ACTION_LABELS: Record<SubmissionAction, string> = {
  discard: 'Discard',
  cancel: 'Cancel',
  retry: 'Retry',
  filmAgain: 'Film again',
  pickAnother: 'Pick another',
  remove: 'Remove',
};

export function selectFailureAction({ errorCode, upload }: LiveSubmission): SubmissionAction {
  switch (errorCode) {
    case 'no_pose':
    case 'technique_not_detected':
      return 'filmAgain';
    case 'upload_failed':
      // Only the phone that holds the clip can send it again.
      return upload ? 'retry' : 'filmAgain';
    case 'analysis_failed':
      return 'retry';
    default:
      return 'pickAnother';
  }
}

/** What the user can do about a submission without a verdict. Null while the server works on it. */
export function selectAction(submission: LiveSubmission): SubmissionAction | null {
  switch (submission.status) {
    case 'draft':
      return 'discard';
    case 'uploading':
      return 'cancel';
    case 'failed':
      return selectFailureAction(submission);
    case 'cancelled':
      return 'remove';
    default:
      return null;
  }
}
