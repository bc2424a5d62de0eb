import type { ReactElement, ReactNode } from 'react';

import type { Account } from '../../lib/accounts/Account';
import { AccountContext } from '../../lib/accounts/useAccount';
import { ServicesContext } from '../../lib/services/ServicesContext';

interface MemberScopeProps {
  account: Account;
  children: ReactNode;
}

/** Components inside read the member's records, units and local time in place of the coach's. */
export function MemberScope({ account, children }: MemberScopeProps): ReactElement {
  return (
    // The clock hooks keep their first value, so a new time zone needs a new mount.
    <ServicesContext key={account.services.clock.getTimeZone()} value={account.services}>
      <AccountContext value={account}>{children}</AccountContext>
    </ServicesContext>
  );
}
