import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CriterionResult, Submission } from '@/infrastructure/http/api.gen';
import { Spotlight } from '@/shared/ui/Spotlight';
import { useVideo } from '@/shared/video/useVideo';

import { CroppedVideo } from './CroppedVideo';
import { EvidenceOverlay } from './EvidenceOverlay';
import { SkeletonOverlay } from './SkeletonOverlay';
import { calculateBounds } from '../domain/crop';
import { findMeasuredFrame, listEvidencePoints } from '../domain/evidence';
import { useReplayMedia } from '../queries/useReplayMedia';

const LINE_WIDTH = 1.3;

interface EvidenceFrameProps {
  submission: Submission;
  criterion: CriterionResult;
  style?: StyleProp<ViewStyle>;
}

/** The still in which `criterion` was measured. The skeleton stands alone until the video is available. */
export function EvidenceFrame({ submission, criterion, style }: EvidenceFrameProps) {
  const { videoUri, frameSize, frames } = useReplayMedia(submission);
  const video = useVideo(videoUri, { initialTimeMs: criterion.evidenceTimeMs ?? 0, frames });
  const measuredFrame = findMeasuredFrame(criterion, frames);
  const bounds = useMemo(() => calculateBounds(listEvidencePoints(criterion, frames)), [criterion, frames]);
  return (
    <Spotlight aria-hidden style={style}>
      <CroppedVideo
        video={video}
        frameSize={frameSize}
        bounds={bounds}
        renderOverlay={(picture) => (
          <>
            <SkeletonOverlay clock={video.clock} frames={frames} picture={picture} lineWidth={LINE_WIDTH} />
            {measuredFrame && (
              <EvidenceOverlay measuredFrame={measuredFrame} picture={picture} lineWidth={LINE_WIDTH} />
            )}
          </>
        )}
      />
    </Spotlight>
  );
}
