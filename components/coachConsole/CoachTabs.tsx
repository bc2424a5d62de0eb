import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { createTabIcon, TabBar } from '../ui/TabBar';

const MEMBERS_OPTIONS = { title: 'Members', tabBarIcon: createTabIcon('people') };
const SETTINGS_OPTIONS = { title: 'Settings', tabBarIcon: createTabIcon('settings') };

export function CoachTabs(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="members" options={MEMBERS_OPTIONS} />
      <Tabs.Screen name="account" options={SETTINGS_OPTIONS} />
    </Tabs>
  );
}
