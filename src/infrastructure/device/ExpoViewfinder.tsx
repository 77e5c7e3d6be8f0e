import { type CameraOrientation, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useNavigation } from 'expo-router';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import type { UprightRotation, ViewfinderProps } from './device';
import { recordExpoClip } from './recordExpoClip';

const VIDEO_BITS_PER_SECOND = 4_000_000;

const UPRIGHT_ROTATIONS: Record<CameraOrientation, UprightRotation> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
};

function useAndroidScreenOrientation(orientation: 'all' | 'landscape' | 'portrait_up'): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS === 'android') navigation.setOptions({ orientation });
  }, [navigation, orientation]);
  useEffect(() => {
    if (Platform.OS === 'android') return () => navigation.setOptions({ orientation: 'portrait_up' });
  }, [navigation]);
}

/**
 * Records upright video however the phone stands, although the app is locked to portrait.
 *
 * - iOS orients a recording by the accelerometer. The screen stays portrait and reports the rotation.
 * - Android takes the display's rotation at the time the camera opens. The screen therefore turns with the
 *   phone, except during a recording, and `key` reopens the camera after each turn.
 */
export function ExpoViewfinder({ ref, facing, onReady, onError, onRotationChange }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  const [isRecording, setIsRecording] = useState(false);
  const { width, height } = useWindowDimensions();
  const screenOrientation = width > height ? 'landscape' : 'portrait_up';
  useAndroidScreenOrientation(isRecording ? screenOrientation : 'all');
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordClip(maxDurationSec, stopSignal) {
      if (!cameraRef.current) throw new Error('record clip: the camera is not mounted');
      setIsRecording(true);
      return recordExpoClip(cameraRef.current, maxDurationSec, stopSignal).finally(() =>
        setIsRecording(false),
      );
    },
  }));

  return (
    <CameraView
      key={screenOrientation}
      ref={cameraRef}
      mute
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      // The phone stands still, and stabilisation would crop the picture.
      videoStabilizationMode="off"
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={({ orientation }) => onRotationChange(UPRIGHT_ROTATIONS[orientation])}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
