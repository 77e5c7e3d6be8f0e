import type { ReferenceClip, Submission } from '@/infrastructure/http/api.gen';

/** A video that has a pose track: the user's own, or the coach's. */
export type ReplayClip = Submission | ReferenceClip;

export function isSubmission(clip: ReplayClip): clip is Submission {
  return 'id' in clip;
}
