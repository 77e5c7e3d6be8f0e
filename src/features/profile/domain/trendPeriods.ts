import type { TrendPeriod } from '@/infrastructure/http/api.gen';

/** `suffix` ends a phrase such as "+12 in 4 weeks". */
export const TREND_PERIODS: Record<TrendPeriod, { label: string; suffix: string }> = {
  four_weeks: { label: '4 weeks', suffix: 'in 4 weeks' },
  three_months: { label: '3 months', suffix: 'in 3 months' },
  all_time: { label: 'All time', suffix: 'so far' },
};
