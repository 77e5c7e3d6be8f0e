import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

import type { Video } from './useVideo';

/** The picture of `video`, fitted into the parent view, without the system's controls. */
export function VideoSurface({ video }: { video: Video }) {
  if (!video.player) return null;
  return (
    <View aria-hidden style={styles.surface}>
      <VideoView
        player={video.player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores the mirroring and clipping of its ancestors.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
