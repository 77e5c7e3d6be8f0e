import Flame from 'lucide-react-native/icons/flame';

import type { ProfileStats } from '@/infrastructure/http/api.gen';
import { formatCount } from '@/shared/domain/formatNumber';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';

import { TrainingHeatmap } from './TrainingHeatmap';

export function TrainingDaysCard({ stats, streakWeeks }: { stats: ProfileStats; streakWeeks: number }) {
  return (
    <Card>
      <SectionHeader
        title="Training days"
        variant="title"
        trailing={streakWeeks > 0 && <Badge label={`${streakWeeks}-week streak`} tone="red" icon={Flame} />}
      />
      <TrainingHeatmap stats={stats} />
      <Text variant="small" color="textSecondary">
        {formatCount(stats.trainingDayCount, 'day')} in all.{' '}
        {streakWeeks > 0 ? 'One verdict a week keeps your streak.' : 'One verdict starts a new streak.'}
      </Text>
    </Card>
  );
}
