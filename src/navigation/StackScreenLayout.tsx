import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/ui/IconButton';
import { OfflineBanner } from '@/shared/ui/OfflineBanner';
import { type ColorName, createThemedStyles, spacing, useColors } from '@/theme';

import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar } from './HeaderBar';
import { Hero } from './Hero';
import { navigateBack } from './navigateBack';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Keeps a field's error and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface StackScreenLayoutProps {
  /** Shows the white header with a back button. Omit it when `hero` opens the screen. */
  title?: string;
  headerAction?: ReactNode;
  onBack?: () => void;
  /** A coloured block that starts behind the status bar and scrolls with the content. */
  hero?: ReactNode;
  heroColor?: ColorName;
  /** A full-width player above the content, which scrolls with it. */
  media?: ReactNode;
  /** Actions pinned at the bottom. */
  footer?: ReactNode;
  /** False for a screen without server data: no pull to refresh and no offline banner. */
  hasServerData?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function StackScreenLayout({
  title,
  headerAction,
  onBack = navigateBack,
  hero,
  heroColor = 'header',
  media,
  footer,
  hasServerData = true,
  scrollRef,
  children,
}: StackScreenLayoutProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style={hero && title === undefined ? 'light' : 'auto'} />
      {title === undefined ? (
        <View style={{ height: insets.top, backgroundColor: colors[hero ? heroColor : 'canvas'] }} />
      ) : (
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <HeaderBar
            title={title}
            titleColor="text"
            leading={<IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
            trailing={headerAction}
          />
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={hasServerData ? refreshControl : undefined}
      >
        {hero && <Hero color={heroColor}>{hero}</Hero>}
        {media}
        <View style={[styles.content, !footer && { marginBottom: bottomInset }]}>
          {hasServerData && <OfflineBanner />}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  content: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.pageInset,
    paddingVertical: spacing.cardPadding,
  },
  footer: {
    gap: spacing.cardGap,
    paddingTop: spacing.cardGap,
    paddingHorizontal: spacing.pageInset,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
