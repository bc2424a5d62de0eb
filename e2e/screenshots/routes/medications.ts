import type { RouteGroup } from '../../support/routeDeclaration';

export const MEDICATIONS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'index', file: '(member)/medications/index', path: '/medications' },
      {
        name: 'detail',
        file: '(member)/medications/[id]',
        path: ({ findRecordId }) => `/medications/${findRecordId('medications')}`,
      },
      { name: 'history', file: '(member)/medications/history', path: '/medications/history' },
      { name: 'log', file: '(member)/medications/log', path: '/medications/log' },
      { name: 'new', file: '(member)/medications/new', path: '/medications/new' },
    ],
  },
];
