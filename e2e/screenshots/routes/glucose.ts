import type { RouteGroup } from '../../support/routeDeclaration';

export const GLUCOSE_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'panel', file: '(member)/(tabs)/vitals', path: '/vitals?tab=glucose' },
      { name: 'new', file: '(member)/glucose/new', path: '/glucose/new' },
      {
        name: 'edit',
        file: '(member)/glucose/[id]',
        path: ({ findRecordId }) => `/glucose/${findRecordId('glucose')}`,
      },
      {
        name: 'result',
        file: '(member)/glucose/result',
        path: ({ findRecordId }) => `/glucose/result?id=${findRecordId('glucose')}`,
      },
      { name: 'meter-hi', file: '(member)/glucose/meter-hi', path: '/glucose/meter-hi' },
      { name: 'meter-lo', file: '(member)/glucose/meter-lo', path: '/glucose/meter-lo' },
    ],
  },
];
