import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';

export function NotFoundScreen(): ReactElement {
  return (
    <PageContainer title="Page not found">
      <EmptyState
        drawing="search"
        message="That link does not lead anywhere in Steadyleaf."
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </PageContainer>
  );
}
