import { useEffect } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { HOUR_MS } from '../../lib/time/localDate';
import { syncSteps } from '../../lib/vitals/syncSteps';

/** Syncs steps on launch, every hour, and on each return to the foreground. */
export function StepsHost(): null {
  const account = useAccount();

  useEffect(() => {
    const startSync = (): void => void syncSteps(account);
    startSync();
    const timer = setInterval(startSync, HOUR_MS);
    // The clock notifies its subscribers on each return to the foreground.
    const unsubscribe = account.services.clock.subscribe(startSync);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [account]);

  return null;
}
