import type { MemberRow, Profile } from '../lib/api/generated';

import { createFakeRecordTable, type RecordFixtures } from './createFakeRecordTable';
import type { FakeHandler } from './createFakeServer';
import { createProfile } from './createProfile';

export const MEMBER_ID = 'coached-member';
export const COACH_PROFILE: Partial<Profile> = {
  id: 'coach-1',
  role: 'coach',
  displayName: 'Priya Nair',
  isOnboarded: false,
};

export function createMemberRow(fields: Partial<MemberRow> = {}): MemberRow {
  return {
    id: fields.displayName ?? MEMBER_ID,
    displayName: 'Marcus Bell',
    email: 'member@example.com',
    condition: 'type2',
    currentWeek: 6,
    waitingSince: null,
    isNew: false,
    lastMessage: null,
    readingCount: 0,
    inRangeCount: 0,
    lowEpisodeCount: 0,
    hasSevereLow: false,
    veryHighCount: 0,
    silentDayCount: 0,
    weightLossPercent: null,
    risks: [],
    ...fields,
  };
}

/** The coach's endpoints for one member. */
export function createCoachedMember(fields: Partial<Profile> = {}, records: RecordFixtures = {}) {
  const profile = createProfile({ id: MEMBER_ID, displayName: 'Marcus Bell', ...fields });
  const table = createFakeRecordTable();
  table.addRecords(records);
  const path = `/members/${MEMBER_ID}`;
  const handlers: Record<string, FakeHandler> = {
    'GET /members': () => ({ data: { results: [createMemberRow()], next: null } }),
    'GET /saved-replies': () => ({ data: { results: [], next: null } }),
    [`GET ${path}`]: () => ({ data: { profile, targetChanges: [] } }),
    [`GET ${path}/records`]: () => ({ data: table.getRecentRecords() }),
    [`GET ${path}/changes`]: ({ query }) => ({ data: table.pullChanges(query.cursor) }),
    [`GET ${path}/notes`]: () => ({ data: { results: [], next: null } }),
    [`PATCH ${path}/targets`]: ({ body }) => ({ data: Object.assign(profile, body) }),
  };
  return { profile, table, handlers };
}
