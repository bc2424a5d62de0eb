import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../lib/accounts/useAccount';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { Skeleton } from '../ui/Skeleton';

function FirstDownloadScreen(): ReactNode {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const hasFailed = useStore(sync.state, (state) => !state.isSyncing && state.lastFailure !== null);
  return (
    <PageContainer header="tab" title="Welcome back" overline="Getting your records">
      {hasFailed || !isOnline ? (
        <ErrorState
          isOffline={!isOnline}
          message="We need a connection once, to bring your records to this phone."
          onRetry={() => void sync.syncNow()}
        />
      ) : (
        <Skeleton variant="card" count={3} />
      )}
    </PageContainer>
  );
}

/** Without the recent records, a new phone would show a dose that was taken as due. */
export function FirstDownloadGate({ children }: { children: ReactNode }): ReactNode {
  const { store } = useAccount();
  const hasRecentRecords = useStore(store.state, ({ position }) => position.hasRecentRecords);
  return hasRecentRecords ? children : <FirstDownloadScreen />;
}
