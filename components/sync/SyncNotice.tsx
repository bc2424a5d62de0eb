import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  describeSyncSummary,
  formatEntryCount,
  useSyncSummary,
} from '../../lib/accounts/useSyncSummary';
import { Notice } from '../ui/Notice';

const REVIEW_ACTION = { label: 'Take a look', onPress: () => router.push('/settings/sync') };

/** Shows the most serious sync problem, and nothing while all is well. */
export function SyncNotice(): ReactElement | null {
  const summary = useSyncSummary();
  const { isOnline, pendingCount, refusedCount, hasUnreadableData, isStorageFailing } = summary;
  if (refusedCount > 0) {
    return <Notice tone="warning" title={describeSyncSummary(summary)} action={REVIEW_ACTION} />;
  }
  if (isStorageFailing) {
    return <Notice tone="warning" title="This phone may be out of space" action={REVIEW_ACTION} />;
  }
  if (hasUnreadableData) {
    return (
      <Notice tone="warning" title="Some saved data could not be read" action={REVIEW_ACTION} />
    );
  }
  if (isOnline) return null;
  const detail =
    pendingCount > 0 ? `${formatEntryCount(pendingCount)} will sync later.` : 'You can still log.';
  return <Notice tone="neutral" icon="cloud-offline" message={`You are offline. ${detail}`} />;
}
