import type { Page } from '@playwright/test';

import type { RecordSet } from '../../lib/api/generated';

import type { RecordInputs, TestUser } from './fixtures';

/**
 * - `loading`: after start-up, no storage read, API request or socket gets a reply.
 * - `empty`: a new member or a coach without members, and ids that match no record.
 * - `filled`: a demo account.
 * - `error`: after start-up, storage fails, the API replies 500 and sockets close.
 * - `offline`: a demo account whose downloads are complete, without a network.
 */
export const SCREEN_STATES = ['loading', 'empty', 'filled', 'error', 'offline'] as const;
export type ScreenState = (typeof SCREEN_STATES)[number];

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export interface PathContext {
  state: ScreenState;
  /** Its `api` bypasses the page's faults. */
  user: TestUser;
  /** Returns the id of the last recent record that matches `predicate`, or `UNKNOWN_ID`. */
  findRecordId<Name extends keyof RecordSet>(
    collection: Name,
    predicate?: (record: NonNullable<RecordSet[Name]>[number]) => boolean,
  ): string;
}

export interface RouteDeclaration {
  /** Pictures are saved as `.screenshots/routes/<feature>/<name>.<state>.<variant>.png`. */
  name: string;
  /** The file under `app/`, without its extension. Several declarations may name one file. */
  file: string;
  path: string | ((context: PathContext) => string | Promise<string>);
  /** Acts on the open screen before the capture, for example to submit a form. */
  prepareScreen?: (page: Page, state: ScreenState) => Promise<void>;
}

/** Routes that one user visits in one page. Declarations import only types from Playwright. */
export interface RouteGroup {
  /** `member` and `premium` name the demo account. `newUser` has not finished onboarding. */
  audience: 'member' | 'premium' | 'coach' | 'newUser' | 'signedOut';
  /** Added to the demo account before the app opens. Fixed ids keep this idempotent. */
  records?: RecordInputs;
  routes: RouteDeclaration[];
}
