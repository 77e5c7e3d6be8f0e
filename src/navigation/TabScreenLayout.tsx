import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/shared/ui/Logo';
import { OfflineBanner } from '@/shared/ui/OfflineBanner';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar } from './HeaderBar';
import { Hero } from './Hero';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The content starts this far behind the header, so that it shows through the rounded corner. */
const HEADER_OVERLAP = radii.header;

type ListScrollProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'refreshControl'>;

interface TabScreenLayoutProps {
  title: string;
  headerAction?: ReactNode;
  /** Extends the red header, and scrolls away with the content. */
  hero?: ReactNode;
  children?: ReactNode;
  /** Renders a virtualised list in place of `hero`, the offline banner and `children`. */
  renderList?: (scrollProps: ListScrollProps) => ReactNode;
}

export function TabScreenLayout({ title, headerAction, hero, children, renderList }: TabScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(HEADER_OVERLAP);
  const contentPadding = {
    paddingHorizontal: spacing.pageInset,
    paddingTop: spacing.cardPadding + (hero ? 0 : HEADER_OVERLAP),
    paddingBottom: useBottomInset() + sizes.tabBar + spacing.pageInset,
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <HeaderBar title={title} titleColor="onDark" leading={<Logo size={30} />} trailing={headerAction} />
      </View>
      {renderList ? (
        renderList({ contentContainerStyle: contentPadding, refreshControl })
      ) : (
        <ScrollView refreshControl={refreshControl} showsVerticalScrollIndicator={false}>
          {hero && <Hero style={styles.hero}>{hero}</Hero>}
          <View style={[styles.content, contentPadding]}>
            <OfflineBanner />
            {children}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    zIndex: 2,
    marginBottom: -HEADER_OVERLAP,
    paddingBottom: 4,
    borderBottomLeftRadius: radii.header,
    backgroundColor: colors.header,
  },
  hero: { paddingTop: HEADER_OVERLAP, paddingHorizontal: spacing.pageInset, paddingBottom: 18 },
  content: { gap: spacing.cardGap },
}));
