import type { Page } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { createApiClient } from '../../lib/api/createApiClient';
import { TEST_TIME_ZONE } from '../../test/createProfile';

import { createPremiumMember } from './chat';
import { API_URL } from './environment';
import {
  addRecords,
  createEmail,
  createMember,
  openApp,
  signInDemoUser,
  signInUser,
  type TestUser,
} from './fixtures';
import type { RouteGroup, ScreenState } from './routeDeclaration';

type Fault = Extract<ScreenState, 'loading' | 'error'>;

/** What a new phone needs before it shows any route. */
const FIRST_DOWNLOAD_PATHS = ['/me', '/sync', '/sync/recent'];

export function getUserTimeZone({ audience }: RouteGroup, state: ScreenState): string {
  if (state === 'empty' || audience === 'newUser' || audience === 'signedOut')
    return TEST_TIME_ZONE;
  return accounts[audience].profile.timeZone;
}

async function createCoach(): Promise<TestUser> {
  const email = createEmail();
  await createApiClient(API_URL).post({ url: '/dev/coaches', body: { email }, throwOnError: true });
  return signInUser(email);
}

export async function prepareUser({ audience, records = {} }: RouteGroup, state: ScreenState) {
  if (audience === 'signedOut') return undefined;
  if (audience === 'newUser') return signInUser(createEmail());
  if (state === 'empty') {
    return { member: createMember, premium: createPremiumMember, coach: createCoach }[audience]();
  }
  const user = await signInDemoUser(audience);
  await addRecords(user, records);
  return user;
}

/** Returns the set of paths that still reach the API, which the caller may clear. */
async function installNetworkFault(page: Page, fault: Fault): Promise<Set<string>> {
  const reachablePaths = new Set(FIRST_DOWNLOAD_PATHS);
  await page.route(`${API_URL}/**`, async (route) => {
    if (reachablePaths.has(new URL(route.request().url()).pathname)) await route.continue();
    else if (fault === 'error') {
      await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
    }
  });
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (fault === 'error') await socket.close();
  });
  // Without its timeout, a held request stays pending for the whole test.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
  });
  return reachablePaths;
}

/** From the next page load on, replaces the storage stand-in's methods once the account is open. */
async function installStorageFault(page: Page, fault: Fault) {
  await page.addInitScript((isPending) => {
    const simulateFault = () =>
      new Promise<never>((_, reject) => {
        if (!isPending) reject(new Error('Simulated storage failure'));
      });
    addEventListener('DOMContentLoaded', () => {
      steadyleaf.session.state.subscribe(({ account }) => {
        if (!account) return;
        steadyleaf.services.storage.getItem = simulateFault;
        steadyleaf.services.storage.setItem = simulateFault;
      });
    });
  }, fault === 'loading');
}

async function waitForStartUp(page: Page) {
  await page.waitForFunction(() => {
    const { status, account } = steadyleaf.session.state.getState();
    const profile = account?.profileStore.getProfile();
    const isMember = account && profile?.role === 'member' && profile.isOnboarded;
    return isMember ? account.store.state.getState().position.hasFullHistory : status !== 'loading';
  });
  await page.getByRole('heading').first().waitFor();
}

export async function openAppInState(page: Page, user: TestUser | undefined, state: ScreenState) {
  if (state === 'loading' || state === 'error') {
    const reachablePaths = await installNetworkFault(page, state);
    await openApp(page, { user });
    await waitForStartUp(page);
    reachablePaths.clear();
    await installStorageFault(page, state);
    await page.reload();
    await waitForStartUp(page);
    return;
  }
  await openApp(page, { user });
  await waitForStartUp(page);
  await page.waitForLoadState('networkidle');
  if (state === 'offline') await page.context().setOffline(true);
}
