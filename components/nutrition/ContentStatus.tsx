import type { ReactElement } from 'react';

import { useIsOnline } from '../../lib/services/ServicesContext';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

interface ContentStatusProps {
  /** For example "recipes". */
  contentName: string;
  hasError: boolean;
  retry: () => void;
}

/** Stands in for content that this phone has not stored yet. */
export function ContentStatus({ contentName, hasError, retry }: ContentStatusProps): ReactElement {
  const isOnline = useIsOnline();
  if (!hasError) return <Skeleton />;
  return (
    <ErrorState
      isOffline={!isOnline}
      message={
        isOnline
          ? `We could not download the ${contentName}.`
          : `Connect once to download the ${contentName}. After that, no connection is needed.`
      }
      onRetry={retry}
    />
  );
}
