import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useUnreadCount } from '../../lib/chat/useUnreadCount';
import { createTabIcon, TabBar } from '../ui/TabBar';

const TABS = [
  { name: 'index', title: 'Today', tabBarIcon: createTabIcon('sunny') },
  { name: 'vitals', title: 'Vitals', tabBarIcon: createTabIcon('pulse') },
  { name: 'lessons', title: 'Lessons', tabBarIcon: createTabIcon('book') },
  { name: 'coach', title: 'Coach', tabBarIcon: createTabIcon('chatbubbles') },
  { name: 'more', title: 'More', tabBarIcon: createTabIcon('ellipsis-horizontal') },
];

export function MemberTabs(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, ...options }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            ...options,
            tabBarBadge: name === 'coach' && unreadCount > 0 ? unreadCount : undefined,
          }}
        />
      ))}
    </Tabs>
  );
}
