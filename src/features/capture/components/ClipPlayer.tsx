import { useWindowDimensions, View } from 'react-native';

import type { Clip } from '@/infrastructure/device/device';
import { Text } from '@/shared/ui/Text';
import { PlayButton } from '@/shared/video/PlaybackButtons';
import { Scrubber } from '@/shared/video/Scrubber';
import { usePlayback } from '@/shared/video/usePlayback';
import { useVideo } from '@/shared/video/useVideo';
import { VideoSurface } from '@/shared/video/VideoSurface';
import { createThemedStyles, radii, spacing } from '@/theme';

import { ClipFacts } from './ClipFacts';

export function ClipPlayer({ clip }: { clip: Clip }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * 0.58;
  const playback = usePlayback({ shouldAutoplay: true });
  const video = useVideo(clip.uri, { mode: playback.mode });

  return (
    <View style={[styles.player, { height }]}>
      <View style={styles.picture}>
        <VideoSurface video={video} />
        {video.status === 'failed' && (
          <Text color="onDarkSecondary" align="center">
            This phone can’t play the clip, but you can still submit it.
          </Text>
        )}
      </View>
      <View style={styles.facts}>
        <ClipFacts clip={clip} tone="onVideo" />
      </View>
      {video.status !== 'failed' && (
        <View style={styles.controls}>
          <PlayButton playback={playback} size={20} />
          <Scrubber
            clock={video.clock}
            endMs={video.durationMs}
            onSeek={video.seekTo}
            onScrubbingChange={playback.setIsScrubbing}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { borderRadius: radii.card, backgroundColor: colors.videoBackdrop, overflow: 'hidden' },
  picture: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.pageInset },
  facts: { position: 'absolute', top: 12, left: 12 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingRight: 12 },
}));
