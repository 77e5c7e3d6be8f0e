import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected: boolean;
  /** `radio` is one option of a group; `button` opens something. */
  role?: 'radio' | 'button';
  accessibilityLabel?: string;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  accessibilityLabel,
  trailingIcon,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'canvas' : 'onFill';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
