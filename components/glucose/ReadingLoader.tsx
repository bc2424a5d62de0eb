import type { ReactElement } from 'react';

import { mergeLoadStatuses, type LoadStatus } from '../../lib/accounts/loadStatus';
import { useRecord } from '../../lib/accounts/useRecords';
import type { MeterReading } from '../../lib/glucose/meterReading';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Skeleton } from '../ui/Skeleton';

interface ReadingLoaderProps {
  readingId: string;
  children: (reading: MeterReading) => ReactElement;
}

/** Renders `children` with the reading, or a page for its loading, error or missing state. */
export function ReadingLoader(props: ReadingLoaderProps): ReactElement {
  // Searched first, because a search for an unknown id loads the whole collection.
  const offScaleSearch = useRecord('offScaleReadings', props.readingId);
  if (offScaleSearch.record) return props.children(offScaleSearch.record);
  return <MeasuredReadingLoader {...props} offScaleSearch={offScaleSearch} />;
}

function MeasuredReadingLoader({
  readingId,
  children,
  offScaleSearch,
}: ReadingLoaderProps & { offScaleSearch: LoadStatus }): ReactElement {
  const search = useRecord('glucose', readingId);
  if (search.record) return children(search.record);
  const { isLoading, hasError, retry } = mergeLoadStatuses(search, offScaleSearch);
  return (
    <PageContainer title="Reading">
      {isLoading && <Skeleton variant="card" count={2} />}
      {hasError && <ErrorState message="We could not open this reading." onRetry={retry} />}
      {!isLoading && !hasError && (
        <EmptyState
          drawing="glucose"
          title="Nothing to show"
          message="This reading has been deleted."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </PageContainer>
  );
}
