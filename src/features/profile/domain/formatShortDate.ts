import { formatDateTime } from '@/features/submissions';

export function formatShortDate(timestamp: string): string {
  return formatDateTime(timestamp).replace(/,.*/, '');
}
