import { openAccount, type Account } from '../accounts/Account';
import { getErrorCode } from '../api/apiFailure';
import {
  getMember,
  getMemberRecords,
  pullMemberChanges,
  type Profile,
  type TargetChange,
} from '../api/generated';
import { createMemoryStorage } from '../store/createMemoryStorage';

/** The longest range of the charts that a coach sees before the full history has arrived. */
const RECENT_DAY_COUNT = 90;

export interface MemberView {
  /** Read-only and in memory. Its clock reports the member's time zone. */
  account: Account;
  profile: Profile;
  targetChanges: TargetChange[];
}

function openMemberAccount(coach: Account, profile: Profile): Promise<Account> {
  const { clock } = coach.services;
  return openAccount({
    userId: profile.id,
    token: coach.token,
    api: coach.api,
    isReadOnly: true,
    services: {
      ...coach.services,
      storage: createMemoryStorage(),
      clock: {
        getNow: () => clock.getNow(),
        getTimeZone: () => profile.timeZone,
        subscribe: (listener) => clock.subscribe(listener),
      },
    },
    fetchProfile: async () => profile,
  });
}

/** Downloads every record and deletion that `account` lacks, one page at a time. */
export async function pullMemberHistory({ api, userId, store }: Account): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = store.state.getState().position;
    const { data } = await pullMemberChanges({
      client: api,
      path: { id: userId },
      query: { cursor: cursor ?? undefined },
    });
    hasMore = data.hasMore;
    await store.applyPull(data, cursor, { cursor: data.cursor, hasFullHistory: !hasMore });
  }
}

async function pullRecentRecords({ api, userId, store }: Account): Promise<void> {
  const query = { days: RECENT_DAY_COUNT };
  const { data } = await getMemberRecords({ client: api, path: { id: userId }, query });
  await store.applyPull(data, null, { hasRecentRecords: true });
}

function hasHistoryCursor({ store }: Account): boolean {
  return store.state.getState().position.cursor !== null;
}

/** Returns a function that downloads a member's current profile and records. */
export function createMemberLoader(coach: Account, memberId: string): () => Promise<MemberView> {
  let account: Account | undefined;

  return async function loadMember(): Promise<MemberView> {
    const { data } = await getMember({ client: coach.api, path: { id: memberId } });
    const isSameZone = account?.services.clock.getTimeZone() === data.profile.timeZone;
    // Only the history feed reports deletions, so recent records always go into an empty store.
    if (!account || !isSameZone || !hasHistoryCursor(account)) {
      const newAccount = await openMemberAccount(coach, data.profile);
      await pullRecentRecords(newAccount);
      account = newAccount;
      return { ...data, account };
    }
    await account.profileStore.confirmProfile(data.profile);
    try {
      await pullMemberHistory(account);
    } catch (error) {
      // Revisions restart after a database restore, so the next call needs an empty store.
      if (getErrorCode(error) === 'epoch_changed') account = undefined;
      throw error;
    }
    return { ...data, account };
  };
}
