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
    isStorageFailing: useStore(sync.state, (state) => state.lastFailure?.kind === 'local_error'),
  };
}

export function formatEntryCount(count: number): string {
  return count === 1 ? '1 entry' : `${count} entries`;
}

export function describeSyncSummary({ refusedCount, pendingCount }: SyncSummary): string {
  if (refusedCount > 0) {
    return `${formatEntryCount(refusedCount)} ${refusedCount === 1 ? 'needs' : 'need'} attention`;
  }
  return pendingCount > 0 ? `${formatEntryCount(pendingCount)} waiting` : 'Everything is saved';
}
