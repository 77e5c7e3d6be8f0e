import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsOnline } from '@/infrastructure/query/connectivity';
import { createThemedStyles, radii, spacing, useColors } from '@/theme';

import { PillButton } from './PillButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A cached video loads within this time, so no spinner flashes over it. */
const SPINNER_DELAY_MS = 400;

/** A spinner over the parent view. */
export function VideoLoading({ label }: { label: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.overlay}>
      <View accessible role="progressbar" aria-label={label} style={styles.loadingPill}>
        <ActivityIndicator aria-hidden color={colors.onDark} />
        <Text variant="smallStrong" color="onDark">
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const FAILURES = {
  online: { icon: CircleAlert, title: 'The video didn’t load', message: 'Check your signal or Wi-Fi.' },
  offline: { icon: WifiOff, title: 'Not saved on your phone yet', message: 'Reconnect to watch this video.' },
} satisfies Record<string, { icon: LucideIcon; title: string; message: string }>;

/** Covers the parent view with the reason why its video is missing. */
export function VideoFailure({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  const { icon, title, message } = FAILURES[useIsOnline() ? 'online' : 'offline'];
  return (
    <View style={[styles.overlay, styles.failure]}>
      <Icon icon={icon} color="onDarkSecondary" size={28} />
      <Text role="alert" variant="title" color="onDark" align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text variant="small" color="onDarkSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
      <PillButton label="Try again" onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  loadingPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onDarkFill,
    backgroundColor: colors.videoBackdrop,
  },
  failure: { gap: 4, paddingHorizontal: spacing.pageInset, backgroundColor: colors.videoBackdrop },
}));
