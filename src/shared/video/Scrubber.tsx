import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { type ColorName, createThemedStyles, radii, sizes, useColors } from '@/theme';

import { type Clock, useClockValue } from './clock';
import { clamp } from '../domain/clamp';

const THUMB_WIDTH = 4;
const MARKER_SIZE = 18;
const TRACK_INSET = 8;
/** A touch within this many points of a marker seeks to the marker. */
const MARKER_TAP_RADIUS = 14;
/** Smaller movements are the jitter of a tap. */
const MIN_DRAG_DISTANCE = 4;
const ACCESSIBILITY_STEP_COUNT = 10;

export interface ScrubberMarker {
  timeMs: number;
  color: ColorName;
}

interface ScrubberProps {
  clock: Clock;
  startMs?: number;
  endMs: number;
  markers?: ScrubberMarker[];
  onSeek: (timeMs: number) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function Scrubber({
  clock,
  startMs = 0,
  endMs,
  markers = [],
  onSeek,
  onScrubbingChange,
}: ScrubberProps) {
  const styles = useStyles();
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(0);
  const durationMs = Math.max(1, endMs - startMs);
  const getFraction = useCallback(
    (timeMs: number) => clamp((timeMs - startMs) / durationMs, 0, 1),
    [startMs, durationMs],
  );
  const fraction = useClockValue(clock, getFraction);
  const stepIndex = useStore(clock, (timeMs) => Math.round(getFraction(timeMs) * ACCESSIBILITY_STEP_COUNT));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * trackWidth }] }));

  const getMarkerX = (marker: ScrubberMarker) => TRACK_INSET + getFraction(marker.timeMs) * trackWidth;
  const seekToFraction = (newFraction: number) => onSeek(startMs + clamp(newFraction, 0, 1) * durationMs);
  const seekToX = (x: number) => seekToFraction((x - TRACK_INSET) / trackWidth);

  const pan = Gesture.Pan()
    .withTestId('scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => {
      onScrubbingChange(true);
      const tappedMarker = markers.find((marker) => Math.abs(getMarkerX(marker) - x) <= MARKER_TAP_RADIUS);
      if (tappedMarker) onSeek(tappedMarker.timeMs);
      else seekToX(x);
    })
    .onUpdate(({ x, translationX }) => {
      if (Math.abs(translationX) >= MIN_DRAG_DISTANCE) seekToX(x);
    })
    .onFinalize(() => onScrubbingChange(false));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // `role="slider"` would not give the view the iOS trait that enables the swipe actions.
        accessibilityRole="adjustable"
        aria-label="Video position"
        aria-valuemin={0}
        aria-valuemax={ACCESSIBILITY_STEP_COUNT}
        aria-valuenow={stepIndex}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekToFraction((stepIndex + (actionName === 'increment' ? 1 : -1)) / ACCESSIBILITY_STEP_COUNT)
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - 2 * TRACK_INSET)}
        style={styles.touchTarget}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        {markers.map((marker) => (
          <View
            key={marker.timeMs}
            style={[
              styles.marker,
              { left: getMarkerX(marker) - MARKER_SIZE / 2, backgroundColor: colors[marker.color] },
            ]}
          />
        ))}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { flexGrow: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 4,
    marginHorizontal: TRACK_INSET,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.onDarkTrack,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onDark },
  thumb: {
    position: 'absolute',
    left: TRACK_INSET - THUMB_WIDTH / 2,
    width: THUMB_WIDTH,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.onDark,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.videoBackdrop,
  },
}));
