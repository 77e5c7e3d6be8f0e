import { View } from 'react-native';

import type { Growth } from '@/infrastructure/http/api.gen';
import { calculateLevelFraction } from '@/shared/domain/levelProgress';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { createThemedStyles, radii } from '@/theme';

const BAR_HEIGHT = 10;

/** The XP held before the verdict in red, and the gain filling up in gold. A new level starts from empty. */
export function XpGainBar({ growth: { before, after }, delayMs }: { growth: Growth; delayMs?: number }) {
  const styles = useStyles();
  const previousFraction = after.level > before.level ? 0 : calculateLevelFraction(before);
  return (
    <View>
      <ProgressBar
        fraction={calculateLevelFraction(after)}
        initialFraction={previousFraction}
        delayMs={delayMs}
        height={BAR_HEIGHT}
      />
      <View style={[styles.previousXp, { width: `${previousFraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  previousXp: {
    position: 'absolute',
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
