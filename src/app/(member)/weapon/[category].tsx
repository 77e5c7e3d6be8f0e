export { WeaponScreen as default } from '@/features/profile';
