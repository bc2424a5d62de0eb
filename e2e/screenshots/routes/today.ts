import type { RouteGroup } from '../../support/routeDeclaration';

export const TODAY_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'member',
    routes: [{ name: 'member', file: '(member)/(tabs)/index', path: '/' }],
  },
  {
    audience: 'premium',
    routes: [{ name: 'premium', file: '(member)/(tabs)/index', path: '/' }],
  },
];
