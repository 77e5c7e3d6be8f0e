import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';
import { createThemedStyles, radii } from '@/theme';

import { FramingOutline } from './FramingOutline';
import type { RecordingPhase } from '../hooks/useRecording';

/** In portrait the hint and the timer sit outside the outline, clear of the trainee's feet and head. */
const HINT_CLEARANCE = 46;
const TIMER_CLEARANCE = 66;

interface RecordingStatusProps {
  phase: RecordingPhase;
  hint: string;
  isLandscape: boolean;
}

/** The framing outline, with the countdown or the remaining time in type that is readable from 3 m. */
export function RecordingStatus({ phase, hint, isLandscape }: RecordingStatusProps) {
  const styles = useStyles();
  const messages = { idle: hint, countdown: 'Step back and take your stance', recording: 'Recording' };
  useAnnouncement(messages[phase.name]);

  return (
    <View style={[styles.container, !isLandscape && { paddingBottom: HINT_CLEARANCE }]}>
      <FramingOutline style={styles.outline}>
        {phase.name === 'countdown' && (
          <Text
            role="timer"
            variant="countdown"
            color="onDark"
            allowFontScaling={false}
            style={styles.countdown}
          >
            {phase.remainingSec}
          </Text>
        )}
      </FramingOutline>
      {phase.name === 'recording' ? (
        <View style={[styles.timer, isLandscape ? styles.landscapeTimer : styles.portraitTimer]}>
          <Text
            role="timer"
            aria-label={`Recording, ${phase.remainingSec} seconds left`}
            variant="timer"
            color="onDark"
            allowFontScaling={false}
          >
            {phase.remainingSec}
          </Text>
        </View>
      ) : (
        <View style={[styles.hint, isLandscape && styles.landscapeHint]}>
          <Text variant="bodyStrong" color="onDark" align="center" maxFontSizeMultiplier={1.3}>
            {messages[phase.name]}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  outline: { flex: 1, borderWidth: 3 },
  // The backing keeps the number readable against a white wall.
  countdown: {
    minWidth: 210,
    paddingHorizontal: 16,
    textAlign: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  timer: {
    position: 'absolute',
    width: 144,
    alignItems: 'center',
    borderRadius: radii.header,
    backgroundColor: colors.primary,
  },
  portraitTimer: { top: -TIMER_CLEARANCE, alignSelf: 'center' },
  landscapeTimer: { top: 12, left: 12 },
  hint: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  landscapeHint: { bottom: 12 },
}));
