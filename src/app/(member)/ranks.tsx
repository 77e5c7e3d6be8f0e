export { RanksScreen as default } from '@/features/profile';
