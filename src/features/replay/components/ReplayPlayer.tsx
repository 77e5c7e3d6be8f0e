import { type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { AnalysisResult, Submission } from '@/infrastructure/http/api.gen';
import { usePlayback } from '@/shared/video/usePlayback';
import { useVideo } from '@/shared/video/useVideo';
import { useColors } from '@/theme';

import { CroppedVideo } from './CroppedVideo';
import { EvidenceOverlay } from './EvidenceOverlay';
import { RepetitionBadge } from './RepetitionBadge';
import { ReplayControls } from './ReplayControls';
import { ReplayStatus } from './ReplayStatus';
import { SkeletonOverlay } from './SkeletonOverlay';
import { StageBadge } from './StageBadge';
import { TargetLabel } from './TargetLabel';
import { useStageHeight } from './useStageHeight';
import { findMeasuredFrame } from '../domain/evidence';
import { calculateRepetitionBounds, getLeadInTimeMs } from '../domain/repetitions';
import { useReplayMedia } from '../queries/useReplayMedia';

const LINE_WIDTH = 2.2;

export interface ReplayPlayerHandle {
  /** Pauses on the frame in which the criterion was measured, and highlights its joint and target. */
  seekToCriterion: (criterionId: string) => void;
}

interface ReplayPlayerProps {
  submission: Submission & { result: AnalysisResult };
  /** Opens paused on this criterion's frame. Without it, the clip plays from just before its first rep. */
  initialCriterionId?: string;
  ref?: Ref<ReplayPlayerHandle>;
}

export function ReplayPlayer({ submission, initialCriterionId, ref }: ReplayPlayerProps) {
  const { result } = submission;
  const colors = useColors();
  const stageHeight = useStageHeight();
  const findCriterion = (criterionId?: string) =>
    result.criterionResults.find((row) => row.criterionId === criterionId);
  const [criterion, setCriterion] = useState(findCriterion(initialCriterionId));
  const [isTrackingOn, setIsTrackingOn] = useState(true);

  const media = useReplayMedia(submission);
  const { frames } = media;
  const isTrackMissing = media.status === 'ready' && media.frameSize === null;
  const bounds = useMemo(() => calculateRepetitionBounds(result, frames), [result, frames]);

  const playback = usePlayback({ shouldAutoplay: criterion === undefined });
  const initialTimeMs = criterion?.evidenceTimeMs ?? getLeadInTimeMs(result);
  const video = useVideo(media.videoUri, { mode: playback.mode, rate: playback.rate, initialTimeMs, frames });

  const measuredFrame = criterion && findMeasuredFrame(criterion, frames);
  const isOnMeasuredFrame = useStore(video.clock, (timeMs) => timeMs === measuredFrame?.timeMs);
  const shownEvidence = isOnMeasuredFrame && playback.mode !== 'playing' ? measuredFrame : null;

  useImperativeHandle(ref, () => ({
    seekToCriterion(criterionId) {
      const selectedCriterion = findCriterion(criterionId);
      setCriterion(selectedCriterion);
      playback.setIsPlaying(false);
      video.seekTo(selectedCriterion?.evidenceTimeMs ?? 0);
    },
  }));

  return (
    <View style={{ backgroundColor: colors.videoBackdrop }}>
      <View style={{ height: stageHeight }}>
        <CroppedVideo
          video={video}
          frameSize={media.frameSize}
          bounds={bounds}
          renderOverlay={(picture, viewSize) => (
            <>
              {isTrackingOn && (
                <SkeletonOverlay
                  clock={video.clock}
                  frames={frames}
                  picture={picture}
                  lineWidth={LINE_WIDTH}
                />
              )}
              {shownEvidence && (
                <>
                  <EvidenceOverlay measuredFrame={shownEvidence} picture={picture} lineWidth={LINE_WIDTH} />
                  <TargetLabel measuredFrame={shownEvidence} picture={picture} viewSize={viewSize} />
                </>
              )}
            </>
          )}
        />
        {shownEvidence ? (
          <StageBadge
            tone="highlight"
            label={`Rep ${shownEvidence.repetitionIndex + 1} · ${criterion?.title}`}
          />
        ) : (
          <RepetitionBadge clock={video.clock} repetitions={result.repetitions} />
        )}
        {isTrackMissing && <StageBadge edge="bottom" label="Tracking didn’t load. Tap Tracking to retry." />}
      </View>
      <ReplayControls
        playback={playback}
        clock={video.clock}
        frames={frames}
        startMs={0}
        endMs={submission.durationSec * 1000}
        markers={result.repetitions.map(({ peakMs, passed }) => ({
          timeMs: peakMs,
          color: passed ? 'passOnDark' : 'gold',
        }))}
        onSeek={video.seekTo}
        isTrackingShown={isTrackingOn && !isTrackMissing}
        onToggleTracking={isTrackMissing ? media.retryLoad : () => setIsTrackingOn(!isTrackingOn)}
      />
      <ReplayStatus sources={[media, video]} />
    </View>
  );
}
