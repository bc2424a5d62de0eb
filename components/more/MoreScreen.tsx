import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { ListCard } from '../ui/ListCard';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';

const SECTIONS: Record<string, (ListItemProps & { route: string })[]> = {
  Food: [
    {
      title: 'Food diary',
      subtitle: 'What you ate, day by day',
      icon: 'restaurant',
      tone: 'food',
      route: '/nutrition/diary',
    },
    {
      title: 'Meals & recipes',
      subtitle: 'Your week, recipes and shopping',
      icon: 'calendar',
      tone: 'food',
      route: '/nutrition/meals',
    },
  ],
  'Your care': [
    {
      title: 'Medications',
      subtitle: 'Doses, insulin and reminders',
      icon: 'medkit',
      tone: 'medication',
      route: '/medications',
    },
    {
      title: 'Guides',
      subtitle: 'Lows, highs, sick days and more',
      icon: 'help-buoy',
      tone: 'activity',
      route: '/guides',
    },
    {
      title: 'Reports',
      subtitle: 'A summary for your doctor',
      icon: 'document-text',
      tone: 'weight',
      route: '/reports',
    },
  ],
  'The app': [
    {
      title: 'Premium',
      subtitle: 'Your own personal coach',
      icon: 'sparkles',
      tone: 'high',
      route: '/upgrade',
    },
    {
      title: 'Settings',
      subtitle: 'Profile, units and privacy',
      icon: 'settings',
      tone: 'brand',
      route: '/settings',
    },
  ],
};

export function MoreScreen(): ReactElement {
  return (
    <PageContainer header="tab" title="More">
      {Object.entries(SECTIONS).map(([label, items]) => (
        <Fragment key={label}>
          <SectionLabel>{label}</SectionLabel>
          <ListCard>
            {items.map(({ route, ...item }) => (
              <ListItem key={route} {...item} onPress={() => router.push(route)} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </PageContainer>
  );
}
