import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 8000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` above every screen, in place of any current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top: insets.top + 6 }]}>
      <Text variant="bodyStrong" color="onDark" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="gold">
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton icon={X} label="Dismiss" color="onDarkSecondary" size={18} onPress={hideToast} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.cardGap,
    right: spacing.cardGap,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.onDarkFill,
    backgroundColor: colors.failBanner,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: 12 },
}));
