import type { RouteGroup } from '../../support/routeDeclaration';

export const VITALS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'weight', file: '(member)/(tabs)/vitals', path: '/vitals?tab=weight' },
      { name: 'hba1c', file: '(member)/(tabs)/vitals', path: '/vitals?tab=hba1c' },
      { name: 'bp', file: '(member)/(tabs)/vitals', path: '/vitals?tab=bp' },
      { name: 'steps', file: '(member)/(tabs)/vitals', path: '/vitals?tab=steps' },
      { name: 'activity', file: '(member)/(tabs)/vitals', path: '/vitals?tab=activity' },
      { name: 'new', file: '(member)/vitals/new', path: '/vitals/new?type=weight' },
      {
        name: 'edit',
        file: '(member)/vitals/[id]',
        path: ({ findRecordId }) =>
          `/vitals/${findRecordId('vitals', ({ type }) => type === 'weight')}`,
      },
      { name: 'new-activity', file: '(member)/vitals/activity', path: '/vitals/activity' },
    ],
  },
];
