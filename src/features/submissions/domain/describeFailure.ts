import type { Submission, SubmissionErrorCode } from '@/infrastructure/http/api.gen';
import type { IllustrationName } from '@/shared/ui/StateMessage';

export interface FailureDescription {
  /** A few words for a list row. */
  label: string;
  title: string;
  message: string;
  illustration: IllustrationName;
}

const FAILURES: Record<SubmissionErrorCode, FailureDescription> = {
  no_pose: {
    label: 'Not tracked',
    title: 'Keep your whole body in frame, side-on',
    message: 'We couldn’t follow your body through the rep.',
    illustration: 'framing',
  },
  technique_not_detected: {
    label: 'No rep found',
    title: 'We didn’t see this technique',
    message: 'Start in your stance, throw a full rep and come back to it.',
    illustration: 'noMatch',
  },
  clip_too_short: {
    label: 'Too short',
    title: 'That clip is too short',
    message: 'Clips must be 2–15 seconds. Leave a moment in your stance before and after the rep.',
    illustration: 'noMatch',
  },
  clip_too_long: {
    label: 'Too long',
    title: 'That clip is too long',
    message: 'Clips must be 2–15 seconds. Trim it in your gallery, or pick another.',
    illustration: 'noMatch',
  },
  clip_too_large: {
    label: 'Too large',
    title: 'That file is too large',
    message: 'Clips can be 100 MB at most. Trim it, or film at a lower resolution.',
    illustration: 'noMatch',
  },
  unsupported_video: {
    label: 'Unreadable',
    title: 'We couldn’t read that video',
    message: 'Pick an MP4 or MOV video, such as one from your phone’s camera.',
    illustration: 'error',
  },
  upload_failed: {
    label: 'Upload failed',
    title: 'The upload didn’t finish',
    message: 'Your clip didn’t reach us in one piece.',
    illustration: 'offline',
  },
  analysis_failed: {
    label: 'Not analysed',
    title: 'We couldn’t finish the analysis',
    message: 'That’s our fault, not yours. Retry with the same clip.',
    illustration: 'error',
  },
};

const DETAIL_MESSAGES: Record<string, string> = {
  no_person: 'We couldn’t find anyone in this clip. Check that the camera points at you.',
  partial_body: 'Part of you was out of frame. Move the phone one step further away.',
  too_far: 'You were too far away to track. Move one step closer to the phone.',
  not_side_on: 'You weren’t side-on. Turn a shoulder to the phone and strike across the picture.',
  low_confidence: 'We couldn’t see you clearly. Try more light and a plainer background.',
  no_movement: 'We saw you standing still. Throw your first rep as soon as the recording starts.',
};

const SEEN_TECHNIQUE_PATTERN = /^(lead|rear)_/;

function describeDetail(errorDetail: string): string | undefined {
  if (!SEEN_TECHNIQUE_PATTERN.test(errorDetail)) return DETAIL_MESSAGES[errorDetail];
  return `That looked like a ${errorDetail.replaceAll('_', ' ')}. Watch the lesson again, then film its technique.`;
}

/** Words an outcome without a verdict for the user. */
export function describeFailure({
  errorCode,
  errorDetail,
}: Pick<Submission, 'errorCode' | 'errorDetail'>): FailureDescription {
  // A newer server may send a code that this release does not know.
  const failure = (errorCode && FAILURES[errorCode]) ?? FAILURES.analysis_failed;
  return { ...failure, message: describeDetail(errorDetail ?? '') ?? failure.message };
}
