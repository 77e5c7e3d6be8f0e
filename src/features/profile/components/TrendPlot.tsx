import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import type { TrendPoint } from '@/infrastructure/http/api.gen';
import { typography, useColors } from '@/theme';

import { CHART_HEIGHT, CHART_PADDING } from '../domain/trendLayout';

interface TrendPlotProps {
  points: TrendPoint[];
  minScore: number;
  width: number;
}

/** The axes and the curve of a trend. It is memoised, so moving the selection does not redraw it. */
export const TrendPlot = memo(function TrendPlot({ points, minScore, width }: TrendPlotProps) {
  const colors = useColors();
  const gradientId = useId();
  const data = points.map((point, index) => ({ x: index, y: point.score }));
  const tickLabels = {
    fontFamily: typography.small.fontFamily,
    fontSize: typography.badge.fontSize,
    letterSpacing: 0,
    fill: colors.textSecondary,
    padding: 6,
  };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primaryText} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.primaryText} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <VictoryChart
        standalone={false}
        width={width}
        height={CHART_HEIGHT}
        padding={CHART_PADDING}
        domain={{ x: [-0.5, points.length - 0.5], y: [minScore, 100] }}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          orientation="left"
          offsetX={CHART_PADDING.left}
          tickValues={[minScore, (minScore + 100) / 2, 100]}
          style={{ axis: { stroke: 'none' }, grid: { stroke: colors.divider }, tickLabels }}
        />
        <VictoryArea
          data={data}
          interpolation="monotoneX"
          // The default group clips the stroke at a score of 100.
          groupComponent={<G />}
          style={{ data: { fill: `url(#${gradientId})`, stroke: colors.primaryText, strokeWidth: 2.5 } }}
        />
        <VictoryScatter
          data={data}
          size={2.5}
          style={{ data: { fill: colors.card, stroke: colors.primaryText, strokeWidth: 1.5 } }}
        />
      </VictoryChart>
    </Svg>
  );
});
