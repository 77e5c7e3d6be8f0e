import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { ProfileStats } from '@/infrastructure/http/api.gen';

const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  /** Midnight in the phone's time zone. */
  date: Date;
  verdictCount: number;
  isToday: boolean;
  isFuture: boolean;
}

/** Returns Monday to Sunday of the week that is `weekOffset` weeks after the current one. */
export function buildCalendarWeek({ today, trainingDays }: ProfileStats, weekOffset = 0): CalendarDay[] {
  const monday = addDays(startOfISOWeek(parseISO(today)), weekOffset * DAYS_PER_WEEK);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(monday, dayIndex);
    const isoDate = formatISO(date, { representation: 'date' });
    return {
      date,
      verdictCount: trainingDays.find((day) => day.date === isoDate)?.verdictCount ?? 0,
      isToday: isoDate === today,
      isFuture: isoDate > today,
    };
  });
}
