import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Skeleton } from '../ui/Skeleton';

interface EntryLoadingPageProps {
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

/** Stands in for an edit form whose record is loading, unreadable or deleted. */
export function EntryLoadingPage({
  isLoading,
  hasError,
  retry,
}: EntryLoadingPageProps): ReactElement {
  return (
    <PageContainer title="Edit entry">
      {isLoading && <Skeleton variant="card" />}
      {hasError && <ErrorState message="We could not open this entry." onRetry={retry} />}
      {!isLoading && !hasError && (
        <EmptyState
          drawing="search"
          message="This entry has been deleted."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </PageContainer>
  );
}
