import type { ReactElement } from 'react';

import { useRecord } from '../../lib/accounts/useRecords';
import type { GlucoseReading } from '../../lib/glucose/glucoseReading';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Skeleton } from '../ui/Skeleton';

interface ReadingLoaderProps {
  readingId: string;
  children: (reading: GlucoseReading) => ReactElement;
}

/** Renders `children` with the reading, or a page for its loading, error or missing state. */
export function ReadingLoader({ readingId, children }: ReadingLoaderProps): ReactElement {
  const { record, isLoading, hasError, retry } = useRecord('glucose', readingId);
  if (record) return children(record);
  return (
    <PageContainer title="Reading">
      {isLoading && <Skeleton variant="card" count={2} />}
      {hasError && <ErrorState message="We could not open this reading." onRetry={retry} />}
      {!isLoading && !hasError && (
        <EmptyState
          drawing="glucose"
          message="This reading has been deleted."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </PageContainer>
  );
}
