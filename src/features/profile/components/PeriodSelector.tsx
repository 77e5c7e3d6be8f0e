import { View } from 'react-native';

import type { TrendPeriod } from '@/infrastructure/http/api.gen';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createThemedStyles, radii, sizes } from '@/theme';

import { TREND_PERIODS } from '../domain/trendPeriods';

interface PeriodSelectorProps {
  selectedPeriod: TrendPeriod;
  onSelect: (period: TrendPeriod) => void;
}

export function PeriodSelector({ selectedPeriod, onSelect }: PeriodSelectorProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Period" style={styles.track}>
      {(Object.keys(TREND_PERIODS) as TrendPeriod[]).map((period) => {
        const isSelected = period === selectedPeriod;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(period)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="smallStrong" color={isSelected ? 'text' : 'onFill'} align="center">
                {TREND_PERIODS[period].label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.input + 3, backgroundColor: colors.fill },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.input },
  selected: { backgroundColor: colors.card },
}));
