import type { Submission } from '@/infrastructure/http/api.gen';

import { isPending } from './submissionSummary';

const MIN_INTERVAL_MS = 3000;
const MAX_INTERVAL_MS = 10_000;
const INTERVAL_STEP_MS = 1000;

/** Whether the server will change `submission` again. The playback copy follows shortly after the verdict. */
export function needsPolling(submission: Submission): boolean {
  return isPending(submission) || (submission.status === 'done' && submission.clipUrl === null);
}

/** 3 s for the first three responses, then a second longer for each, up to 10 s. */
export function calculatePollIntervalMs(responseCount: number): number {
  return Math.min(Math.max(responseCount * INTERVAL_STEP_MS, MIN_INTERVAL_MS), MAX_INTERVAL_MS);
}
