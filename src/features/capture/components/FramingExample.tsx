import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { useLesson } from '@/features/lessons';
import type { Lesson, Stance } from '@/infrastructure/http/api.gen';
import { PlayButton } from '@/shared/video/PlaybackButtons';
import { usePlayback } from '@/shared/video/usePlayback';
import { useVideo } from '@/shared/video/useVideo';
import { VideoSurface } from '@/shared/video/VideoSurface';
import { createThemedStyles, radii } from '@/theme';
import framingFigure from '@assets/images/illustration-framing.webp';

import { FramingOutline } from './FramingOutline';

const MAX_HEIGHT = 290;

/** The coach's rep, from the side that the trainee should film. Without it, a still figure shows the framing. */
export function FramingExample({ lesson, stance }: { lesson: Lesson; stance: Stance }) {
  const styles = useStyles();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * 0.34);
  const { data: detail, isFetching } = useLesson(lesson.id);
  const playback = usePlayback({ shouldAutoplay: true });
  const video = useVideo(detail ? { uri: detail.reference.clipUrl, useCaching: true } : null, {
    mode: playback.mode,
  });
  const isVideoMissing = video.status === 'failed' || (!detail && !isFetching);

  return (
    <View style={[styles.backdrop, { height }]}>
      <View style={[styles.video, stance === 'southpaw' && styles.mirrored]}>
        <VideoSurface video={video} />
      </View>
      <FramingOutline style={[styles.outline, { width: height * 0.74 }]}>
        {isVideoMissing && <Image source={framingFigure} contentFit="contain" style={styles.figure} />}
      </FramingOutline>
      <View style={styles.playButton}>
        {video.status === 'ready' && <PlayButton playback={playback} size={18} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.videoBackdrop,
    overflow: 'hidden',
  },
  // Crops the empty floor and headroom of the reference clip.
  video: { position: 'absolute', top: '-9%', bottom: '-9%', left: 0, right: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
  outline: { flex: 1 },
  figure: { width: '86%', height: '86%' },
  playButton: { position: 'absolute', right: 2, bottom: 2 },
}));
