import { type AccessibilityProps, View } from 'react-native';

import { createThemedStyles, radii, sizes } from '@/theme';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PillButtonProps extends AccessibilityProps {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

/** A small text control on the video backdrop. */
export function PillButton({ label, isActive = false, onPress, ...accessibilityProps }: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.touchTarget} {...accessibilityProps}>
      <View style={[styles.pill, isActive && styles.active]}>
        <Text variant="badge" color={isActive ? 'videoBackdrop' : 'onDark'} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
  },
  active: { backgroundColor: colors.onDark },
}));
