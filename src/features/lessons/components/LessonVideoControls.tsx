import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/shared/ui/Text';
import type { Clock } from '@/shared/video/clock';
import { PlayButton, RateButton } from '@/shared/video/PlaybackButtons';
import { Scrubber } from '@/shared/video/Scrubber';
import type { Playback } from '@/shared/video/usePlayback';
import type { Video } from '@/shared/video/useVideo';

interface LessonVideoControlsProps extends Pick<ViewProps, 'style' | 'children'> {
  video: Video;
  playback: Playback;
}

/** One row of controls. `children` follow the speed button. */
export function LessonVideoControls({ video, playback, style, children }: LessonVideoControlsProps) {
  return (
    <View style={[styles.row, style]}>
      <PlayButton playback={playback} size={22} />
      <Scrubber
        clock={video.clock}
        endMs={video.durationMs}
        onSeek={video.seekTo}
        onScrubbingChange={playback.setIsScrubbing}
      />
      <ElapsedTime clock={video.clock} />
      <RateButton playback={playback} rates={[1, 0.5]} />
      {children}
    </View>
  );
}

function ElapsedTime({ clock }: { clock: Clock }) {
  const elapsedSec = useStore(clock, (timeMs) => Math.floor(timeMs / 1000));
  return (
    <Text variant="small" color="onDark" maxFontSizeMultiplier={1.3} style={styles.time}>
      {Math.floor(elapsedSec / 60)}:{String(elapsedSec % 60).padStart(2, '0')}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  time: { marginLeft: 4, marginRight: 12, fontVariant: ['tabular-nums'] },
});
