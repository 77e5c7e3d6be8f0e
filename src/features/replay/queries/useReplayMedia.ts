import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDevice } from '@/infrastructure/device/DeviceContext';
import type { PoseFrame } from '@/infrastructure/http/api.gen';

import { getFileNames, loadPoseTrack, loadVideo } from '../api/replayFiles';
import type { Size } from '../domain/crop';
import { isSubmission, type ReplayClip } from '../domain/replayClip';
import { buildTimeline } from '../domain/timeline';

/** The file cache keeps the data, and a pose track is too large for the persisted query cache. */
const FILE_QUERY_OPTIONS = {
  networkMode: 'offlineFirst',
  staleTime: Infinity,
  gcTime: 0,
  meta: { isPersisted: false },
} as const;

export interface ReplayMedia {
  /** `encoding` lasts until the server has made the playback copy. */
  status: 'encoding' | 'loading' | 'ready' | 'failed';
  /** Set while `status` is `ready`. */
  videoUri: string | null;
  /** Null without a pose track. */
  frameSize: Size | null;
  frames: PoseFrame[];
  retryLoad: () => void;
}

/** Loads the video and the pose track of `clip` through the file cache, so a clip seen once replays offline. */
export function useReplayMedia(clip: ReplayClip, { requiresTrack = false } = {}): ReplayMedia {
  const { fileCache } = useDevice();
  const fileNames = getFileNames(clip);
  const hasPlaybackCopy = clip.clipUrl !== null;
  const videoQuery = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['replay', fileNames.video],
    queryFn: () => loadVideo(fileCache, clip),
    enabled: hasPlaybackCopy,
  });
  const trackQuery = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['replay', fileNames.track],
    queryFn: () => loadPoseTrack(fileCache, clip),
  });

  const track = trackQuery.data;
  const durationMs = isSubmission(clip) ? clip.durationSec * 1000 : 0;
  const frames = useMemo(() => buildTimeline(track?.frames ?? [], durationMs), [track, durationMs]);

  function selectStatus(): ReplayMedia['status'] {
    if (!hasPlaybackCopy) return 'encoding';
    if (videoQuery.data === undefined) return videoQuery.isFetching ? 'loading' : 'failed';
    if (track) return 'ready';
    // The track decides the crop, so the picture would jump if it appeared first.
    if (trackQuery.isFetching) return 'loading';
    return requiresTrack ? 'failed' : 'ready';
  }
  const status = selectStatus();

  return {
    status,
    videoUri: status === 'ready' ? (videoQuery.data ?? null) : null,
    frameSize: track ?? null,
    frames,
    retryLoad() {
      if (hasPlaybackCopy) void videoQuery.refetch();
      void trackQuery.refetch();
    },
  };
}
