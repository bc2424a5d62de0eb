import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppArea } from '../../lib/accounts/useAppArea';
import { useSessionState } from '../../lib/accounts/useSession';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';

/** The router ignores a navigation to a route outside the current area. */
const START_ROUTES = {
  member: '/',
  coach: '/members',
  onboarding: '/onboarding',
  welcome: '/welcome',
} as const;

export function NotFoundScreen(): ReactElement {
  const area = useAppArea(useSessionState().account);
  const openStart = (): void => router.replace(START_ROUTES[area]);
  return (
    <PageContainer onBack={router.canGoBack() ? undefined : openStart}>
      <EmptyState
        drawing="search"
        title="Page not found"
        message="That link does not lead anywhere in Steadyleaf."
        action={{ label: 'Go to the start', onPress: openStart }}
      />
    </PageContainer>
  );
}
