export { CompareScreen as default } from '@/features/results';
