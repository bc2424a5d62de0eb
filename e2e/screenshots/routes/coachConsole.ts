import { listMembers } from '../../../lib/api/generated';
import { UNKNOWN_ID, type PathContext, type RouteGroup } from '../../support/routeDeclaration';

async function getMemberPath({ user }: PathContext) {
  const { results } = (await listMembers({ client: user.api })).data;
  const member = results.find(({ displayName }) => displayName === 'Marcus Bell');
  return `/members/${member?.id ?? UNKNOWN_ID}`;
}

export const COACH_CONSOLE_ROUTE_GROUPS: RouteGroup[] = [
  {
    audience: 'coach',
    routes: [
      { name: 'members', file: '(coach)/(tabs)/members', path: '/members' },
      { name: 'account', file: '(coach)/(tabs)/account', path: '/account' },
      { name: 'devices', file: '(coach)/account/devices', path: '/account/devices' },
      { name: 'privacy', file: '(coach)/account/privacy', path: '/account/privacy' },
      { name: 'replies', file: '(coach)/account/replies', path: '/account/replies' },
      { name: 'member', file: '(coach)/members/[id]/index', path: getMemberPath },
      {
        name: 'member-chat',
        file: '(coach)/members/[id]/index',
        path: async (context) => `${await getMemberPath(context)}?section=chat`,
      },
      {
        name: 'member-notes',
        file: '(coach)/members/[id]/index',
        path: getMemberPath,
        async prepareScreen(page, state) {
          if (state !== 'empty') await page.getByRole('tab', { name: 'Notes' }).click();
        },
      },
      {
        name: 'targets',
        file: '(coach)/members/[id]/targets',
        path: async (context) => `${await getMemberPath(context)}/targets`,
      },
    ],
  },
];
