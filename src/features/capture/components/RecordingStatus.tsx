import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';
import { createThemedStyles, radii } from '@/theme';

import { FramingOutline } from './FramingOutline';
import type { RecordingPhase } from '../hooks/useRecording';

/** The framing outline, with the countdown or the remaining time in type that is readable from 3 m. */
export function RecordingStatus({ phase, hint }: { phase: RecordingPhase; hint: string }) {
  const styles = useStyles();
  const messages = { idle: hint, countdown: 'Step back and take your stance', recording: 'Recording' };
  useAnnouncement(messages[phase.name]);

  return (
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
      {phase.name === 'recording' ? (
        <View style={styles.timer}>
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
        <View style={styles.hint}>
          <Text variant="bodyStrong" color="onDark" align="center" maxFontSizeMultiplier={1.3}>
            {messages[phase.name]}
          </Text>
        </View>
      )}
    </FramingOutline>
  );
}

const useStyles = createThemedStyles((colors) => ({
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
    top: 8,
    left: 8,
    minWidth: 108,
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  hint: {
    position: 'absolute',
    bottom: 10,
    maxWidth: '96%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
