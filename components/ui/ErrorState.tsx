import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  message?: string;
  isOffline?: boolean;
  onRetry: () => void;
}

export function ErrorState({ message, isOffline = false, onRetry }: ErrorStateProps): ReactElement {
  const defaultMessage = isOffline
    ? 'Connect to the internet, then try again.'
    : 'We could not load this just now.';
  useAnnouncement(message ?? defaultMessage);
  return (
    <EmptyState
      drawing={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'You are offline' : 'Something went wrong'}
      message={message ?? defaultMessage}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
