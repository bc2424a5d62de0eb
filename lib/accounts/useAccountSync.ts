import { useEffect } from 'react';

import { useTimeZone } from '../time/useClock';

import type { Account } from './Account';

/** Keeps `account` syncing, and its profile in the phone's time zone. */
export function useAccountSync(account: Account | undefined): void {
  const timeZone = useTimeZone();

  useEffect(() => {
    account?.sync.start();
    return account?.sync.stop;
  }, [account]);

  useEffect(() => {
    if (!account || account.profileStore.getProfile().timeZone === timeZone) return;
    // The member made no change that could be lost: the next launch writes the zone again.
    account.profileStore.updateProfile({ timeZone }).catch(() => undefined);
  }, [account, timeZone]);
}
