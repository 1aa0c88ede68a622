import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';

export function TabNavigator(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar activeTab={state.routes[state.index]?.name} />}
    >
      {/* Android's Back returns to the first declared tab. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
