import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
}

/** A tinted line of information within a screen's content. */
export function Notice({ icon, message, tone = 'gold' }: NoticeProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={18} />
      <Text variant="smallStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
});
