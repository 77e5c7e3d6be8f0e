import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, radii, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, iconColor, style }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={iconColor ?? foreground} size={14} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
