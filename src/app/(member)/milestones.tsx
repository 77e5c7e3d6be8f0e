export { MilestonesScreen as default } from '@/features/profile';
