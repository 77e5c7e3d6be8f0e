import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/ui/Badge';
import type { Tone } from '@/shared/ui/tones';

const INSET = 10;

interface StageBadgeProps {
  label: string;
  tone?: Tone;
  edge?: 'top' | 'bottom';
}

/** A badge in a left corner of the picture. */
export function StageBadge({ label, tone = 'onVideo', edge = 'top' }: StageBadgeProps) {
  return (
    <View style={[styles.row, { [edge]: INSET }]}>
      <Badge label={label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: INSET, right: INSET, flexDirection: 'row' },
});
