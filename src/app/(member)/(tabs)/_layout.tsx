import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <TabBar {...tabBarProps} onCenterActionPress={() => router.navigate('/lessons')} />
      )}
    />
  );
}
