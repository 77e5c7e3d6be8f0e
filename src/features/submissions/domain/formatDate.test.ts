import { formatDateTime, formatDay } from './formatDate';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T00:10:00') }));

test.each([
  ['2027-01-09T00:05:00', 'Today'],
  ['2027-01-08T23:55:00', 'Yesterday'],
  ['2027-01-07T12:00:00', 'Thursday 7 January'],
  ['2026-12-31T12:00:00', 'Thursday 31 December 2026'],
])('formats the day of %s as %s', (timestamp, expectedDay) => {
  expect(formatDay(timestamp)).toBe(expectedDay);
});

test('formats a short date with a 24-hour time', () => {
  expect(formatDateTime('2027-01-07T18:40:00')).toBe('7 Jan, 18:40');
});
