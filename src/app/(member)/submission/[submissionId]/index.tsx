export { SubmissionDetailScreen as default } from '@/features/results';
