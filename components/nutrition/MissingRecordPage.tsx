import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Skeleton } from '../ui/Skeleton';

interface MissingRecordPageProps {
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

/** Stands in for an edit form whose record is loading, unreadable or deleted. */
export function MissingRecordPage({
  isLoading,
  hasError,
  retry,
}: MissingRecordPageProps): ReactElement {
  return (
    <PageContainer title="Edit food">
      {isLoading && <Skeleton variant="card" count={2} />}
      {hasError && <ErrorState message="We could not open this food." onRetry={retry} />}
      {!isLoading && !hasError && (
        <EmptyState
          drawing="food"
          message="This food has been deleted."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </PageContainer>
  );
}
