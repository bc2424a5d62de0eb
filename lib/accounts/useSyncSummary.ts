import { useStore } from 'zustand';

import { useIsOnline } from '../services/ServicesContext';

import { useAccount } from './useAccount';

export interface SyncSummary {
  isOnline: boolean;
  /** Records and profile changes that wait for an upload. */
  pendingCount: number;
  /** Changes that the server refused. */
  refusedCount: number;
  hasUnreadableData: boolean;
  /** The last sync did not finish. */
  hasFailed: boolean;
  /** The last sync could not write to the phone. */
  isStorageFailing: boolean;
}

export function useSyncSummary(): SyncSummary {
  const { store, profileStore, sync } = useAccount();
  const entries = [...useStore(store.state, (state) => state.outbox).values()];
  const { pendingPatch, refusalMessage } = useStore(profileStore.state);
  const refusedRecordCount = entries.filter((entry) => entry.refusal).length;
  return {
    isOnline: useIsOnline(),
    pendingCount:
      entries.length - refusedRecordCount + Math.min(1, Object.keys(pendingPatch).length),
    refusedCount: refusedRecordCount + (refusalMessage ? 1 : 0),
    hasUnreadableData: useStore(store.state, (state) => state.unreadableNames.length > 0),
    hasFailed: useStore(sync.state, (state) => state.lastFailure !== null),
    isStorageFailing: useStore(sync.state, (state) => state.lastFailure?.kind === 'local_error'),
  };
}

export function formatEntryCount(count: number): string {
  return count === 1 ? '1 entry' : `${count} entries`;
}

export function describeSyncSummary(summary: SyncSummary): string {
  const { refusedCount, pendingCount, isOnline, hasFailed } = summary;
  if (refusedCount > 0) {
    return `${formatEntryCount(refusedCount)} ${refusedCount === 1 ? 'needs' : 'need'} attention`;
  }
  if (pendingCount > 0) return `${formatEntryCount(pendingCount)} waiting`;
  return isOnline && hasFailed ? 'Sync is delayed' : 'Everything is saved';
}
