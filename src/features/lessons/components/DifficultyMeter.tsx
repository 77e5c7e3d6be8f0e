import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { DIFFICULTIES } from '../domain/difficulties';

export function DifficultyMeter({ difficulty }: { difficulty: number }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={`Difficulty ${difficulty} of ${DIFFICULTIES.length}`} style={styles.meter}>
      {DIFFICULTIES.map((step) => (
        <View key={step} style={[styles.segment, step <= difficulty && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { width: 9, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primaryText },
}));
