export { ProgressScreen as default } from '@/features/submissions';
