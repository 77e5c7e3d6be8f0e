import { format } from 'date-fns/format';
import { View } from 'react-native';

import type { ProfileStats } from '@/infrastructure/http/api.gen';
import { formatCount } from '@/shared/domain/formatNumber';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles } from '@/theme';

import { buildCalendarWeek, type CalendarDay } from '../domain/trainingCalendar';

const WEEK_COUNT = 12;
const WEEKDAY_LABELS = ['M', '', 'W', '', 'F', '', 'S'];
const CELL_HEIGHT = 16;
/** A day with this many verdicts has the full colour. */
const FULL_COLOR_VERDICT_COUNT = 3;

/** One column for each week, ending with the current one. */
export function TrainingHeatmap({ stats }: { stats: ProfileStats }) {
  const styles = useStyles();
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    buildCalendarWeek(stats, index + 1 - WEEK_COUNT),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(stats.trainingDays.length, 'training day')} in the last ${WEEK_COUNT} weeks`}
      style={styles.heatmap}
    >
      <View style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label, index) => (
          <Text
            key={index}
            variant="badge"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.weekday}
          >
            {label}
          </Text>
        ))}
      </View>
      {weeks.map((days, index) => (
        <WeekColumn key={index} days={days} />
      ))}
    </View>
  );
}

function WeekColumn({ days }: { days: CalendarDay[] }) {
  const styles = useStyles();
  const monthStart = days.find(({ date }) => date.getDate() === 1);
  return (
    <View style={styles.week}>
      {monthStart && (
        <Text variant="badge" color="textSecondary" allowFontScaling={false} style={styles.month}>
          {format(monthStart.date, 'MMM')}
        </Text>
      )}
      {days.map(({ verdictCount, isToday, isFuture }, index) => (
        <View key={index} style={[styles.day, isToday && styles.today, isFuture && styles.future]}>
          {verdictCount > 0 && (
            <View
              style={[
                styles.fill,
                { opacity: Math.min(1, (verdictCount + 1) / (FULL_COLOR_VERDICT_COUNT + 1)) },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heatmap: { flexDirection: 'row', gap: 3, paddingTop: CELL_HEIGHT + 2 },
  weekdays: { gap: 3, marginRight: 3 },
  weekday: { height: CELL_HEIGHT, textAlign: 'center' },
  week: { flex: 1, gap: 3 },
  month: { position: 'absolute', top: -CELL_HEIGHT - 3, width: 2 * CELL_HEIGHT },
  day: { height: CELL_HEIGHT, borderRadius: 4, backgroundColor: colors.fill, overflow: 'hidden' },
  today: { borderWidth: 1.5, borderColor: colors.text },
  future: { opacity: 0 },
  fill: { flex: 1, backgroundColor: colors.primaryText },
}));
