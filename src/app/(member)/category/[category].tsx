export { CategoryScreen as default } from '@/features/profile';
