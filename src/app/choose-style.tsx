export { StylePickerScreen as default } from '@/features/fighter-style';
