import type { LucideIcon } from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii } from '@/theme';

import { cycleSetting, useRecordingSettings } from '../hooks/useRecordingSettings';

interface RecordingControlsProps {
  isCameraReady: boolean;
  /** True during the countdown and the recording. */
  isRunning: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Every target is larger than usual, and a tap cycles a setting, because the trainee may be wearing wraps. */
export function RecordingControls({ isCameraReady, isRunning, onStart, onStop }: RecordingControlsProps) {
  const styles = useStyles();
  if (isRunning) {
    return (
      <Touchable aria-label="Stop" onPress={onStop} style={styles.shutter}>
        <View style={styles.stopMark} />
      </Touchable>
    );
  }
  return (
    <>
      <DurationButton setting="countdownSec" label="Countdown" icon={Timer} />
      <Touchable
        aria-label="Start recording"
        disabled={!isCameraReady}
        onPress={onStart}
        style={styles.shutter}
      >
        <View style={[styles.recordMark, !isCameraReady && styles.disabled]} />
      </Touchable>
      <DurationButton setting="clipLengthSec" label="Clip length" icon={Video} />
    </>
  );
}

interface DurationButtonProps {
  setting: 'countdownSec' | 'clipLengthSec';
  label: string;
  icon: LucideIcon;
}

function DurationButton({ setting, label, icon }: DurationButtonProps) {
  const styles = useStyles();
  const durationSec = useRecordingSettings((settings) => settings[setting]);
  return (
    <Touchable
      aria-label={`${label}: ${durationSec} seconds`}
      onPress={() => cycleSetting(setting)}
      style={styles.setting}
    >
      <View style={styles.settingValue}>
        <Icon icon={icon} color="onDark" size={17} />
        <Text variant="title" color="onDark" maxFontSizeMultiplier={1.1}>
          {durationSec} s
        </Text>
      </View>
      <Text variant="badge" color="onDarkSecondary" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shutter: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.onDark,
    backgroundColor: colors.scrim,
  },
  recordMark: { width: 64, height: 64, borderRadius: radii.pill, backgroundColor: colors.primary },
  stopMark: { width: 32, height: 32, borderRadius: 7, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  setting: {
    width: 88,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  settingValue: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
