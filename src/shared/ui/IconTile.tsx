import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '@/theme';

import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

/** An icon on a tinted square, at the start of a row. */
export function IconTile({ icon, tone = 'red' }: { icon: LucideIcon; tone?: Tone }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
