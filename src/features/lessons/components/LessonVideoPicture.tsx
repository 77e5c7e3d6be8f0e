import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Video } from '@/shared/video/useVideo';
import { VideoFailure, VideoLoading } from '@/shared/video/VideoMessage';
import { VideoSurface } from '@/shared/video/VideoSurface';

interface LessonVideoPictureProps {
  video: Video;
  posterUrl: string;
  /** The side of the square picture. */
  size: number;
  isMirrored: boolean;
}

export function LessonVideoPicture({ video, posterUrl, size, isMirrored }: LessonVideoPictureProps) {
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={isMirrored ? 'Demonstration, mirrored for southpaw' : 'Demonstration'}
        style={{ width: size, height: size, transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
      >
        {video.status === 'loading' && <Image source={posterUrl} style={StyleSheet.absoluteFill} />}
        <VideoSurface video={video} />
      </View>
      {video.player && video.status === 'loading' && <VideoLoading label="Loading video" />}
      {video.status === 'failed' && <VideoFailure onRetry={video.retryLoad} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', overflow: 'hidden' },
});
