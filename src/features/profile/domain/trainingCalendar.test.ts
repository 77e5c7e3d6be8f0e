import { buildStats } from '@test/factories/stats';

import { buildCalendarWeek } from './trainingCalendar';

test('a Sunday ends its week', () => {
  const days = buildCalendarWeek(buildStats({ today: '2027-01-10' }));

  expect(days.map((day) => day.date.getDate())).toEqual([4, 5, 6, 7, 8, 9, 10]);
});

test('marks the days after today as future', () => {
  const days = buildCalendarWeek(buildStats({ today: '2027-01-08' }));

  expect(days.filter((day) => day.isFuture).map((day) => day.date.getDate())).toEqual([9, 10]);
});

test('counts the verdicts of an earlier week that spans two years', () => {
  const trainingDays = [
    { date: '2026-12-28', verdictCount: 2 },
    { date: '2027-01-03', verdictCount: 1 },
  ];

  const days = buildCalendarWeek(buildStats({ today: '2027-01-09', trainingDays }), -1);

  expect(days.map((day) => day.verdictCount)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});
