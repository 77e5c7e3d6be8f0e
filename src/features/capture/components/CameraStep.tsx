import { useIsFocused } from 'expo-router';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Clip, Recorder, UprightRotation } from '@/infrastructure/device/device';
import { useDevice } from '@/infrastructure/device/DeviceContext';
import type { Lesson, Stance } from '@/infrastructure/http/api.gen';
import { FocusedStatusBar } from '@/navigation/FocusedStatusBar';
import { Badge } from '@/shared/ui/Badge';
import { IconButton } from '@/shared/ui/IconButton';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { RecordingControls } from './RecordingControls';
import { RecordingStatus } from './RecordingStatus';
import { UprightView } from './UprightView';
import { describeCameraSide } from '../domain/describeCameraSide';
import { useBackOverride } from '../hooks/useBackOverride';
import { useRecording } from '../hooks/useRecording';
import { cycleSetting, useRecordingSettings } from '../hooks/useRecordingSettings';

interface CameraStepProps {
  lesson: Lesson;
  stance: Stance;
  onClip: (clip: Clip) => void;
  onError: () => void;
  onClose: () => void;
}

export function CameraStep({ lesson, stance, onClip, onError, onClose }: CameraStepProps) {
  const styles = useStyles();
  const { Viewfinder } = useDevice().camera;
  const facing = useRecordingSettings((settings) => settings.facing);
  const recorderRef = useRef<Recorder>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [rotation, setRotation] = useState<UprightRotation>(0);
  const { phase, startRecording, stopRecording } = useRecording(recorderRef, { onClip, onError });
  const isRunning = phase.name !== 'idle';
  const isFocused = useIsFocused();

  useBackOverride(onClose);
  // A toast can open another screen, and the camera must not keep running behind it.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <Viewfinder
        ref={recorderRef}
        facing={facing}
        onReady={() => setIsCameraReady(true)}
        onError={onError}
        onRotationChange={setRotation}
      />
      {phase.name === 'recording' && <View style={styles.recordingBorder} />}
      <UprightView rotation={rotation}>
        {(isLandscape) => {
          const barDirection = isLandscape ? styles.column : styles.row;
          return (
            <View style={[styles.overlay, isLandscape ? styles.row : styles.column]}>
              <View style={[styles.toolbar, barDirection]}>
                <IconButton
                  icon={X}
                  label="Close camera"
                  color="onDark"
                  onPress={onClose}
                  style={styles.toolbarButton}
                />
                {!isLandscape && !isRunning && (
                  <Badge tone="onVideo" label={lesson.title} style={styles.title} />
                )}
                <View style={styles.toolbarSlot}>
                  {!isRunning && (
                    <IconButton
                      icon={SwitchCamera}
                      label={facing === 'front' ? 'Switch to the back camera' : 'Switch to the front camera'}
                      color="onDark"
                      onPress={() => cycleSetting('facing')}
                      style={styles.toolbarButton}
                    />
                  )}
                </View>
              </View>
              <RecordingStatus
                phase={phase}
                hint={describeCameraSide(lesson.cameraSide, stance)}
                isLandscape={isLandscape}
              />
              <View style={[styles.controls, barDirection]}>
                <RecordingControls
                  isCameraReady={isCameraReady}
                  isRunning={isRunning}
                  onStart={startRecording}
                  onStop={stopRecording}
                />
              </View>
            </View>
          );
        }}
      </UprightView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.videoBackdrop },
  recordingBorder: { position: 'absolute', inset: 0, borderWidth: 10, borderColor: colors.primary },
  overlay: { flex: 1, gap: 14, paddingHorizontal: spacing.pageInset, paddingVertical: 14 },
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column' },
  toolbar: { alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  toolbarSlot: { width: sizes.touchTarget, height: sizes.touchTarget },
  toolbarButton: { borderRadius: radii.pill, backgroundColor: colors.scrim },
  title: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8 },
  controls: { minWidth: 88, alignItems: 'center', justifyContent: 'space-around' },
}));
