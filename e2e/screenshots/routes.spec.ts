import type { Page } from '@playwright/test';

import { getRecentRecords } from '../../lib/api/generated';
import { expect, navigateTo, test, type TestUser } from '../support/fixtures';
import {
  SCREEN_STATES,
  UNKNOWN_ID,
  type PathContext,
  type RouteDeclaration,
  type ScreenState,
} from '../support/routeDeclaration';
import { captureScreen } from '../support/screenshots';
import { getUserTimeZone, openAppInState, prepareUser } from '../support/screenStates';

import { ROUTE_GROUPS } from './routes/index';

const ROUTE_TIMEOUT_MS = 60_000;
const SKELETON_TIMEOUT_MS = 8_000;
/** `SCREEN_NAMES=diary,swaps` captures only the routes with those names. */
const selectedNames = process.env.SCREEN_NAMES?.split(',');

async function resolvePath({ path }: RouteDeclaration, state: ScreenState, user?: TestUser) {
  if (typeof path === 'string') return path;
  if (!user) throw new Error('A path function requires a signed-in audience');
  const isMember = user.profile.role === 'member';
  const records = isMember ? (await getRecentRecords({ client: user.api })).data.records : {};
  const findRecordId: PathContext['findRecordId'] = (collection, predicate = () => true) =>
    (records[collection] as { id: string }[] | undefined)?.findLast(
      predicate as (record: object) => boolean,
    )?.id ?? UNKNOWN_ID;
  return path({ state, user, findRecordId });
}

async function openRoute(page: Page, path: string) {
  await page.evaluate(() => {
    if (steadyleaf.router.canDismiss()) steadyleaf.router.dismissAll();
  });
  await navigateTo(page, path);
}

for (const [feature, groups] of Object.entries(ROUTE_GROUPS)) {
  for (const group of groups) {
    const routes = group.routes.filter(({ name }) => selectedNames?.includes(name) ?? true);
    if (routes.length === 0) continue;

    for (const state of SCREEN_STATES) {
      test.describe(() => {
        test.use({ timezoneId: getUserTimeZone(group, state) });

        test(`${group.audience} @${feature} @${state}`, async ({ page }) => {
          test.setTimeout((routes.length + 1) * ROUTE_TIMEOUT_MS);
          const user = await prepareUser(group, state);
          await openAppInState(page, user, state);
          for (const route of routes) {
            await openRoute(page, await resolvePath(route, state, user));
            await route.prepareScreen?.(page, state);
            if (state !== 'loading') {
              await expect
                .soft(
                  page.getByRole('progressbar', { name: 'Loading' }),
                  `Skeleton in ${route.name}`,
                )
                .toHaveCount(0, { timeout: SKELETON_TIMEOUT_MS });
            }
            await captureScreen(page, `routes/${feature}/${route.name}.${state}`);
          }
        });
      });
    }
  }
}
