import { Tabs } from 'expo-router/js-tabs';

import { useStartTraining } from '@/features/lessons';
import { TabBar } from '@/navigation/TabBar';

export default function TabsLayout() {
  const startTraining = useStartTraining();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} onCenterActionPress={startTraining} />}
    />
  );
}
