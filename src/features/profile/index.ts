export { CriterionAverageList } from './components/CriterionAverageList';
export { buildCalendarWeek } from './domain/trainingCalendar';
export { useProfileStats } from './queries/useStats';
export { CategoryScreen } from './screens/CategoryScreen';
export { MilestonesScreen } from './screens/MilestonesScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { RanksScreen } from './screens/RanksScreen';
export { WeaponScreen } from './screens/WeaponScreen';
