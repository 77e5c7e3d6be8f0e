import { StyleSheet, View } from 'react-native';

import type { AnalysisResult } from '@/infrastructure/http/api.gen';
import { formatChange } from '@/shared/domain/formatNumber';
import { Badge } from '@/shared/ui/Badge';
import { ListCard } from '@/shared/ui/ListCard';
import { Text } from '@/shared/ui/Text';

import { type Baseline, COACH_BASELINE_ID } from '../domain/comparison';

const CELL_WIDTH = 46;
/** The cells have a fixed width. */
const MAX_CELL_FONT_SCALE = 1.2;

export function ComparisonTable({ result, baseline }: { result: AnalysisResult; baseline: Baseline }) {
  const columns: Columns =
    baseline.id === COACH_BASELINE_ID
      ? { baseline: 'Coach', current: 'You' }
      : { baseline: 'Then', current: 'Now' };
  return (
    <ListCard>
      <View>
        <View aria-hidden style={styles.header}>
          {[columns.baseline, columns.current].map((name) => (
            <Text
              key={name}
              variant="overline"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={styles.cell}
            >
              {name}
            </Text>
          ))}
          <View style={styles.changeCell} />
        </View>
        <ComparisonRow
          title="Overall"
          columns={columns}
          baselineScore={baseline.overallScore}
          score={result.overallScore}
          passed={result.verdict === 'pass'}
          isTotal
        />
      </View>
      {result.criterionResults.map(({ criterionId, title, score, passed, isEstimated }) => (
        <ComparisonRow
          key={criterionId}
          title={title}
          columns={columns}
          baselineScore={baseline.criterionScores[criterionId]}
          score={isEstimated ? undefined : score}
          passed={passed}
        />
      ))}
    </ListCard>
  );
}

interface Columns {
  baseline: string;
  current: string;
}

interface ComparisonRowProps {
  title: string;
  columns: Columns;
  /** Each score is undefined where its clip did not show the criterion. */
  baselineScore: number | undefined;
  score: number | undefined;
  passed: boolean;
  isTotal?: boolean;
}

function ComparisonRow({ title, columns, baselineScore, score, passed, isTotal }: ComparisonRowProps) {
  const cellProps = {
    variant: isTotal ? 'score' : 'bodyStrong',
    align: 'center',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    style: styles.cell,
  } as const;
  return (
    <View
      accessible
      aria-label={`${title}: ${columns.baseline} ${baselineScore ?? 'not visible'}, ${columns.current} ${score ?? 'not visible'}`}
      style={[styles.row, isTotal && styles.totalRow]}
    >
      <View style={styles.title}>
        <Text variant={isTotal ? 'title' : 'body'}>{title}</Text>
        {(score === undefined || baselineScore === undefined) && (
          <Text variant="small" color="textSecondary">
            Not visible in {score === undefined ? 'this' : 'the other'} clip
          </Text>
        )}
      </View>
      <Text {...cellProps} color="textSecondary">
        {baselineScore ?? '–'}
      </Text>
      <Text {...cellProps} color={passed ? 'text' : 'primaryText'}>
        {score ?? '–'}
      </Text>
      <View style={styles.changeCell}>
        {score !== undefined && baselineScore !== undefined && <ChangeBadge change={score - baselineScore} />}
      </View>
    </View>
  );
}

function ChangeBadge({ change }: { change: number }) {
  const tone = change > 0 ? 'green' : 'red';
  return <Badge label={formatChange(change)} tone={change === 0 ? 'neutral' : tone} style={styles.badge} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  totalRow: { paddingTop: 0 },
  title: { flex: 1 },
  cell: { width: CELL_WIDTH },
  changeCell: { minWidth: CELL_WIDTH + 6, alignItems: 'flex-end' },
  badge: { minWidth: 42, justifyContent: 'center' },
});
