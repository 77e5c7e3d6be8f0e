import { TabScreenLayout } from '@/navigation/TabScreenLayout';

export function HomeScreen() {
  return <TabScreenLayout title="Home" />;
}
