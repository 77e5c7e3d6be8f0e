import { describeFailure } from '@/features/submissions';
import type { SubmissionSource } from '@/infrastructure/http/api.gen';
import type { IllustrationName } from '@/shared/ui/StateMessage';

import type { ClipLimitCode } from './clipLimits';

/** Why the camera or the gallery gave no clip to submit. */
export type CaptureProblem = 'permission_denied' | 'source_failed' | ClipLimitCode;

interface ProblemDescription {
  title: string;
  message: string;
  illustration: IllustrationName;
}

const PERMISSION_PROBLEMS: Record<SubmissionSource, ProblemDescription> = {
  record: {
    title: 'Camera access is off',
    message:
      'Mongkon needs the camera to film your rep. Allow it in your phone’s settings, or upload a clip instead.',
    illustration: 'framing',
  },
  upload: {
    title: 'Access to your videos is off',
    message:
      'Mongkon opens only the clip that you pick. Allow it in your phone’s settings, or record a rep instead.',
    illustration: 'noMatch',
  },
};

const SOURCE_PROBLEMS: Record<SubmissionSource, ProblemDescription> = {
  record: {
    title: 'The camera stopped',
    message: 'Close any other app that uses the camera, check that you have free storage, and record again.',
    illustration: 'error',
  },
  upload: {
    title: 'We couldn’t open that video',
    message:
      'If it’s in iCloud or another cloud, check your connection and try again. Otherwise pick an MP4 or MOV video.',
    illustration: 'error',
  },
};

export function describeProblem(problem: CaptureProblem, source: SubmissionSource): ProblemDescription {
  if (problem === 'permission_denied') return PERMISSION_PROBLEMS[source];
  if (problem === 'source_failed') return SOURCE_PROBLEMS[source];
  return describeFailure({ errorCode: problem, errorDetail: null });
}
