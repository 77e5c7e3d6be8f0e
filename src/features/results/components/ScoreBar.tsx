import { View } from 'react-native';

import type { CriterionResult } from '@/infrastructure/http/api.gen';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { createThemedStyles, radii } from '@/theme';

/** A criterion's score, with a tick at its pass threshold. */
export function ScoreBar({ criterion, delayMs }: { criterion: CriterionResult; delayMs?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ProgressBar
        fraction={criterion.score / 100}
        color={criterion.passed ? 'pass' : 'primaryText'}
        height={6}
        delayMs={delayMs}
      />
      <View style={[styles.threshold, { left: `${criterion.passThreshold}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 12, justifyContent: 'center' },
  threshold: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
