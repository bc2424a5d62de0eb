import type { ReactElement } from 'react';

import type { RemoteResult } from '../../lib/coachConsole/useRemoteData';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { navigateBack } from '../ui/PageHeader';
import { Skeleton } from '../ui/Skeleton';

/** The loading, offline, error and out-of-date states of `result`. Renders nothing otherwise. */
export function RemoteStatus({ result }: { result: RemoteResult<unknown> }): ReactElement | null {
  const { data, failure, reload } = result;
  const isOnline = useIsOnline();

  if (failure === 'not_found') {
    return (
      <EmptyState
        drawing="search"
        title="No longer your member"
        message="They have a new coach, or their Premium has ended."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  if (data === undefined) {
    if (isOnline && !failure) return <Skeleton variant="card" count={3} />;
    return <ErrorState isOffline={!isOnline} onRetry={reload} />;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        message="You are offline, so this may be out of date."
      />
    );
  }
  if (!failure) return null;
  return (
    <Notice
      tone="warning"
      message="We could not refresh this, so it may be out of date."
      action={{ label: 'Try again', onPress: reload }}
    />
  );
}
