import type { FileCache } from '@/infrastructure/device/fileCache';
import type { PoseTrack } from '@/infrastructure/http/api.gen';

import { fetchClipUrl, fetchPoseTrack } from './replayApi';
import { isSubmission, type ReplayClip } from '../domain/replayClip';

function getBaseName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

/** A submission's files are named by its id, and a reference's by their content-addressed URLs. */
export function getFileNames(clip: ReplayClip): { video: string; track: string } {
  return isSubmission(clip)
    ? { video: `${clip.id}.mp4`, track: `${clip.id}.json` }
    : { video: getBaseName(clip.clipUrl), track: getBaseName(clip.poseTrackUrl) };
}

/** Returns the URI of the clip's cached video, after downloading it when it is missing. */
export async function loadVideo(fileCache: FileCache, clip: ReplayClip): Promise<string> {
  const name = getFileNames(clip).video;
  return fileCache.getUri(name) ?? fileCache.downloadFile(name, await fetchClipUrl(clip));
}

export async function loadPoseTrack(fileCache: FileCache, clip: ReplayClip): Promise<PoseTrack> {
  const name = getFileNames(clip).track;
  const json = await fileCache.readText(name);
  if (json !== null) return JSON.parse(json) as PoseTrack;
  const track = await fetchPoseTrack(clip);
  await fileCache.writeText(name, JSON.stringify(track));
  return track;
}

export function deleteReplayFiles(fileCache: FileCache, clip: ReplayClip): void {
  Object.values(getFileNames(clip)).forEach((name) => fileCache.deleteFile(name));
}
