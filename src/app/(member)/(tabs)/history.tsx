export { HistoryScreen as default } from '@/features/submissions';
