import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Facing, Repetition } from '@/infrastructure/http/api.gen';
import type { Tone } from '@/shared/ui/tones';
import { usePlayback } from '@/shared/video/usePlayback';
import type { Video } from '@/shared/video/useVideo';
import { useColors } from '@/theme';

import { CroppedVideo } from './CroppedVideo';
import { ReplayControls } from './ReplayControls';
import { ReplayStatus } from './ReplayStatus';
import { SkeletonOverlay } from './SkeletonOverlay';
import { StageBadge } from './StageBadge';
import { useAlignedVideos } from './useAlignedVideos';
import { useStageHeight } from './useStageHeight';
import type { PeakWindow } from '../domain/alignment';
import { addHeadroom, calculateBounds } from '../domain/crop';
import type { ReplayClip } from '../domain/replayClip';
import { listLandmarks } from '../domain/timeline';
import { type ReplayMedia, useReplayMedia } from '../queries/useReplayMedia';

const LINE_WIDTH = 1.6;

interface ComparedClip {
  label: string;
  clip: ReplayClip;
  facing: Facing;
}

interface ComparePlayerProps {
  current: ComparedClip & { repetition: Repetition };
  baseline: ComparedClip & { peakMs: number };
}

/** Two reps side by side, aligned at their peaks. The baseline is mirrored when it faces the other way. */
export function ComparePlayer({ current, baseline }: ComparePlayerProps) {
  const colors = useColors();
  const stageHeight = useStageHeight();
  const [isTrackingShown, setIsTrackingShown] = useState(true);
  const playback = usePlayback({ shouldAutoplay: true, initialRate: 0.5 });
  const currentMedia = useReplayMedia(current.clip, { requiresTrack: true });
  const baselineMedia = useReplayMedia(baseline.clip, { requiresTrack: true });
  const { currentVideo, baselineVideo, peakWindow, startMs, endMs, seekTo } = useAlignedVideos(
    playback,
    { media: currentMedia, repetition: current.repetition },
    { media: baselineMedia, peakMs: baseline.peakMs },
  );
  const { peakMs } = current.repetition;

  return (
    <View style={{ backgroundColor: colors.videoBackdrop }}>
      <View style={[styles.panes, { height: stageHeight }]}>
        <Pane
          label={baseline.label}
          media={baselineMedia}
          video={baselineVideo}
          peakMs={baseline.peakMs}
          peakWindow={peakWindow}
          isTrackingShown={isTrackingShown}
          isMirrored={baseline.facing !== current.facing}
        />
        <Pane
          label={current.label}
          labelTone="highlight"
          media={currentMedia}
          video={currentVideo}
          peakMs={peakMs}
          peakWindow={peakWindow}
          isTrackingShown={isTrackingShown}
        />
      </View>
      <ReplayControls
        playback={playback}
        clock={currentVideo.clock}
        frames={currentMedia.frames}
        startMs={startMs}
        endMs={endMs}
        markers={[{ timeMs: peakMs, color: 'gold' }]}
        onSeek={seekTo}
        isTrackingShown={isTrackingShown}
        onToggleTracking={() => setIsTrackingShown(!isTrackingShown)}
      />
      <ReplayStatus sources={[currentMedia, currentVideo, baselineMedia, baselineVideo]} />
    </View>
  );
}

interface PaneProps {
  label: string;
  labelTone?: Tone;
  media: ReplayMedia;
  video: Video;
  peakMs: number;
  peakWindow: PeakWindow;
  isTrackingShown: boolean;
  isMirrored?: boolean;
}

function Pane({
  label,
  labelTone,
  media,
  video,
  peakMs,
  peakWindow,
  isTrackingShown,
  isMirrored,
}: PaneProps) {
  const { frames, frameSize } = media;
  const { beforeMs, afterMs } = peakWindow;
  const bounds = useMemo(
    () => addHeadroom(calculateBounds(listLandmarks(frames, peakMs - beforeMs, peakMs + afterMs))),
    [frames, peakMs, beforeMs, afterMs],
  );
  return (
    <View style={styles.pane}>
      <CroppedVideo
        video={video}
        frameSize={frameSize}
        bounds={bounds}
        style={isMirrored && styles.mirrored}
        renderOverlay={(picture) =>
          isTrackingShown && (
            <SkeletonOverlay clock={video.clock} frames={frames} picture={picture} lineWidth={LINE_WIDTH} />
          )
        }
      />
      <StageBadge label={label} tone={labelTone} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: 2 },
  pane: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
