import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { buildCalendarWeek } from '@/features/profile';
import type { ProfileStats } from '@/infrastructure/http/api.gen';
import { formatCount } from '@/shared/domain/formatNumber';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii } from '@/theme';

export function CurrentWeek({ stats }: { stats: ProfileStats }) {
  const styles = useStyles();
  const days = buildCalendarWeek(stats);
  const trainedDayNames = days.filter((day) => day.verdictCount > 0).map((day) => format(day.date, 'EEEE'));
  const weekVerdictCount = days.reduce((sum, day) => sum + day.verdictCount, 0);

  return (
    <>
      <SectionHeader
        title="This week"
        trailing={
          <Text variant="small" color="textSecondary">
            {weekVerdictCount > 0 ? formatCount(weekVerdictCount, 'verdict') : 'One verdict makes it count'}
          </Text>
        }
      />
      <Card
        accessible
        role="img"
        aria-label={
          weekVerdictCount > 0 ? `Trained on ${trainedDayNames.join(', ')}` : 'No training days yet'
        }
        style={styles.week}
      >
        {days.map(({ date, verdictCount, isToday }) => (
          <View key={date.getDay()} style={styles.day}>
            <Text
              variant="badge"
              color={isToday ? 'primaryText' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {format(date, 'EEE')}
            </Text>
            <View style={[styles.circle, isToday && styles.today, verdictCount > 0 && styles.trained]}>
              {verdictCount > 0 ? (
                <Icon icon={Check} color="onDark" size={18} />
              ) : (
                <Text variant="small" color="onFill" maxFontSizeMultiplier={1.2}>
                  {date.getDate()}
                </Text>
              )}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row', gap: 0, paddingHorizontal: 8, paddingVertical: 14 },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  today: { borderWidth: 2, borderColor: colors.primaryText },
  trained: { backgroundColor: colors.primary },
}));
