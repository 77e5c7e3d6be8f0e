import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Video } from '@/shared/video/useVideo';
import { VideoSurface } from '@/shared/video/VideoSurface';

import { type Bounds, cropToBounds, type PictureRect, type Size } from '../domain/crop';

interface CroppedVideoProps {
  video: Video;
  /** Null shows the whole picture and no overlay. */
  frameSize: Size | null;
  bounds: Bounds;
  style?: StyleProp<ViewStyle>;
  renderOverlay: (picture: PictureRect, viewSize: Size) => ReactNode;
}

/** Fills the parent view with the part of the video inside `bounds`. */
export function CroppedVideo({ video, frameSize, bounds, style, renderOverlay }: CroppedVideoProps) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const picture = useMemo(
    () => (frameSize ? cropToBounds(frameSize, bounds, viewSize) : null),
    [frameSize, bounds, viewSize],
  );
  return (
    <View
      testID="cropped-video"
      onLayout={({ nativeEvent: { layout } }) => setViewSize({ width: layout.width, height: layout.height })}
      style={[styles.view, style]}
    >
      <View style={[styles.picture, picture ?? viewSize]}>
        <VideoSurface video={video} />
      </View>
      {picture && renderOverlay(picture, viewSize)}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', inset: 0, overflow: 'hidden' },
  picture: { position: 'absolute' },
});
