import type { RouteGroup } from '../../support/routeDeclaration';

export const REPORTS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'index', file: '(member)/reports/index', path: '/reports' },
      { name: 'export', file: '(member)/reports/export', path: '/reports/export' },
    ],
  },
];
