import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CriterionCategory, Trend, TrendPeriod } from '@/infrastructure/http/api.gen';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';

import { ChangeBadge } from './ChangeBadge';
import { PeriodSelector } from './PeriodSelector';
import { TrendChart } from './TrendChart';
import { CHART_HEIGHT } from '../domain/trendLayout';
import { TREND_PERIODS } from '../domain/trendPeriods';

interface TrendCardProps {
  trends: Trend[];
  category: CriterionCategory;
  /** Drawn between the title and the chart. */
  children?: ReactNode;
}

export function TrendCard({ trends, category, children }: TrendCardProps) {
  const [period, setPeriod] = useState<TrendPeriod>('four_weeks');
  const { points = [], change = null } =
    trends.find((trend) => trend.category === category && trend.period === period) ?? {};
  const { suffix } = TREND_PERIODS[period];

  return (
    <Card>
      <SectionHeader
        title="Score over time"
        variant="title"
        trailing={change !== null && <ChangeBadge change={change} suffix={suffix} />}
      />
      {children}
      {points.length > 0 ? (
        <TrendChart key={`${category}-${period}`} points={points} />
      ) : (
        <View style={styles.emptyChart}>
          <IconTile icon={ChartSpline} tone="neutral" />
          <Text color="textSecondary" align="center">
            No {category} scores {suffix}.
          </Text>
        </View>
      )}
      <PeriodSelector selectedPeriod={period} onSelect={setPeriod} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high as the chart with its footer, so the period selector stays in position.
  emptyChart: { minHeight: CHART_HEIGHT + 30, alignItems: 'center', justifyContent: 'center', gap: 10 },
});
