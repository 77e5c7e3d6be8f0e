import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';

import { useBottomInset } from './useBottomInset';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'lessons', label: 'Lessons', icon: BookOpen },
  { routeName: 'history', label: 'History', icon: History },
  { routeName: 'profile', label: 'Profile', icon: UserRound },
];

interface TabBarProps extends BottomTabBarProps {
  onCenterActionPress: () => void;
}

export function TabBar({ state, navigation, onCenterActionPress }: TabBarProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  const tabs = TABS.map(({ routeName, label, icon }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primaryText' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <Icon icon={icon} color={color} size={24} />
        <Text variant="badge" color={color} maxFontSizeMultiplier={1.15} numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
    );
  });

  return (
    <>
      <View style={[styles.backdrop, { height: bottomInset + radii.card }]} />
      <View role="tablist" style={[styles.bar, { bottom: bottomInset }]}>
        {tabs.slice(0, 2)}
        <IconButton
          icon={Video}
          label="Film a rep"
          color="onDark"
          size={26}
          onPress={onCenterActionPress}
          style={styles.centerAction}
        />
        {tabs.slice(2)}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the content that scrolls between the bar and the bottom edge.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.canvas },
  bar: {
    position: 'absolute',
    left: spacing.pageInset,
    right: spacing.pageInset,
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 2 },
  centerAction: {
    width: 50,
    height: 50,
    marginHorizontal: 6,
    borderRadius: radii.input,
    backgroundColor: colors.primary,
  },
}));
