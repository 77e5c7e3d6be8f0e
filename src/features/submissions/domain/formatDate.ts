import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

function formatRelativeDay(timestamp: string, pattern: string): string {
  if (isToday(timestamp)) return 'Today';
  if (isYesterday(timestamp)) return 'Yesterday';
  return format(timestamp, isThisYear(timestamp) ? pattern : `${pattern} yyyy`);
}

/** "Today", "Yesterday" or "Thursday 7 January". */
export function formatDay(timestamp: string): string {
  return formatRelativeDay(timestamp, 'EEEE d MMMM');
}

/** "Today", "Yesterday" or "7 Jan". */
export function formatShortDate(timestamp: string): string {
  return formatRelativeDay(timestamp, 'd MMM');
}

/** "18:40". */
export function formatTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** "Today, 18:40" or "7 Jan, 18:40". */
export function formatDateTime(timestamp: string): string {
  return `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
}
