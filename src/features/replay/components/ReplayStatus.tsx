import type { Video } from '@/shared/video/useVideo';
import { VideoFailure, VideoLoading } from '@/shared/video/VideoMessage';

import type { ReplayMedia } from '../queries/useReplayMedia';

/** Covers the parent view while any of its videos cannot play. */
export function ReplayStatus({ sources }: { sources: (ReplayMedia | Video)[] }) {
  const statuses = sources.map((source) => source.status);
  if (statuses.includes('failed')) {
    return <VideoFailure onRetry={() => sources.forEach((source) => source.retryLoad())} />;
  }
  if (statuses.includes('encoding')) return <VideoLoading label="Preparing your clip" />;
  return statuses.includes('loading') ? <VideoLoading label="Loading clip" /> : null;
}
