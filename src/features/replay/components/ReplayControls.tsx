import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/shared/domain/clamp';
import { IconButton } from '@/shared/ui/IconButton';
import type { Clock } from '@/shared/video/clock';
import { findFrameIndex, type TimedFrame } from '@/shared/video/frames';
import { PillButton } from '@/shared/video/PillButton';
import { PlayButton, RateButton } from '@/shared/video/PlaybackButtons';
import { Scrubber, type ScrubberMarker } from '@/shared/video/Scrubber';
import type { Playback } from '@/shared/video/usePlayback';

interface ReplayControlsProps {
  playback: Playback;
  clock: Clock;
  frames: TimedFrame[];
  startMs: number;
  endMs: number;
  markers: ScrubberMarker[];
  onSeek: (timeMs: number) => void;
  isTrackingShown: boolean;
  onToggleTracking: () => void;
}

export function ReplayControls({
  playback,
  frames,
  isTrackingShown,
  onToggleTracking,
  ...scrubberProps
}: ReplayControlsProps) {
  const { clock, startMs, endMs, onSeek } = scrubberProps;

  function stepFrame(direction: -1 | 1) {
    playback.setIsPlaying(false);
    const frame = frames[findFrameIndex(frames, clock.getState()) + direction];
    if (frame) onSeek(clamp(frame.timeMs, startMs, endMs));
  }

  return (
    <View style={styles.controls}>
      <Scrubber {...scrubberProps} onScrubbingChange={playback.setIsScrubbing} />
      <View style={styles.row}>
        <View style={styles.leading}>
          <RateButton playback={playback} rates={[1, 0.5, 0.25]} />
        </View>
        <IconButton
          icon={StepBack}
          label="Previous frame"
          color="onDark"
          size={22}
          onPress={() => stepFrame(-1)}
        />
        <PlayButton playback={playback} size={28} />
        <IconButton
          icon={StepForward}
          label="Next frame"
          color="onDark"
          size={22}
          onPress={() => stepFrame(1)}
        />
        <View style={styles.trailing}>
          <PillButton
            role="switch"
            aria-checked={isTrackingShown}
            label="Tracking"
            isActive={isTrackingShown}
            onPress={onToggleTracking}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 12, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -6, paddingHorizontal: 8 },
  leading: { flex: 1, flexDirection: 'row' },
  trailing: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
