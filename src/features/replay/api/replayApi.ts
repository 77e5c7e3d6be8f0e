import axios from 'axios';

import { fetchSubmission } from '@/features/submissions';
import type { PoseTrack } from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

import { isSubmission, type ReplayClip } from '../domain/replayClip';

export async function fetchPoseTrack(clip: ReplayClip): Promise<PoseTrack> {
  if (isSubmission(clip)) return (await httpClient.get<PoseTrack>(`/submissions/${clip.id}/pose-track`)).data;
  // Lesson media is public, so the request goes without the session token.
  return (await axios.get<PoseTrack>(clip.poseTrackUrl, { timeout: httpClient.defaults.timeout })).data;
}

/** The `clipUrl` of a cached submission may have expired, so this requests a new one. */
export async function fetchClipUrl(clip: ReplayClip): Promise<string> {
  if (!isSubmission(clip)) return clip.clipUrl;
  const { clipUrl } = await fetchSubmission(clip.id);
  if (clipUrl === null) throw new Error(`fetchClipUrl: no playback copy for submission id=${clip.id}`);
  return clipUrl;
}
