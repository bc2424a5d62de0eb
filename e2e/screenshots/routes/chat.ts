import type { RouteGroup } from '../../support/routeDeclaration';

export const CHAT_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'premium',
    routes: [
      { name: 'thread', file: '(member)/(tabs)/coach', path: '/coach' },
      { name: 'subscription', file: '(member)/upgrade', path: '/upgrade' },
    ],
  },
  {
    audience: 'member',
    routes: [
      { name: 'free-tier', file: '(member)/(tabs)/coach', path: '/coach' },
      { name: 'upgrade', file: '(member)/upgrade', path: '/upgrade' },
    ],
  },
];
