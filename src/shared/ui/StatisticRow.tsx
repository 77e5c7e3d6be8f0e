import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '@/theme';

import { Text } from './Text';

interface StatisticRowProps {
  statistics: { label: string; value: string }[];
  valueVariant?: TextVariant;
  isOnDark?: boolean;
}

/** Figures in equal columns, each above its label. */
export function StatisticRow({ statistics, valueVariant = 'score', isOnDark }: StatisticRowProps) {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.column}>
          <Text variant={valueVariant} color={isOnDark ? 'onDark' : 'text'} align="center">
            {value}
          </Text>
          <Text variant="small" color={isOnDark ? 'onDarkSecondary' : 'onFill'} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  column: { flex: 1 },
});
