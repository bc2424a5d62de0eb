import type { RouteGroup } from '../../support/routeDeclaration';

export const LESSONS_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'member',
    routes: [
      { name: 'index', file: '(member)/(tabs)/lessons', path: '/lessons' },
      { name: 'lesson', file: '(member)/lessons/[week]/index', path: '/lessons/1' },
      { name: 'quiz', file: '(member)/lessons/[week]/quiz', path: '/lessons/1/quiz' },
      { name: 'guides', file: '(member)/guides/index', path: '/guides' },
      {
        name: 'guide',
        file: '(member)/guides/[slug]',
        path: ({ state }) => (state === 'empty' ? '/guides/unknown' : '/guides/lows'),
      },
    ],
  },
  {
    audience: 'premium',
    routes: [{ name: 'summary', file: '(member)/lessons/summary', path: '/lessons/summary' }],
  },
];
