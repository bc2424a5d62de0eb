import { createStore, type StoreApi } from 'zustand/vanilla';

import { getApiFailure, type ApiFailure } from '../api/apiFailure';
import type { ApiClient } from '../api/createApiClient';
import type { Services } from '../services/Services';
import { createTaskQueue, type TaskQueue } from '../store/createTaskQueue';
import type { ProfileStore } from '../store/openProfileStore';
import type { RecordStore } from '../store/RecordStore';

import { syncProfile } from './syncProfile';
import { listPendingEntries, syncRecords } from './syncRecords';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;
const POLL_INTERVAL_MS = 300_000;

export interface SyncStatus {
  isSyncing: boolean;
  lastSyncedAt: Date | null;
  lastFailure: ApiFailure | null;
}

export interface SyncController {
  state: StoreApi<SyncStatus>;
  /** Syncs the profile and the records. Never rejects: a failure is in `state`. */
  syncNow(): Promise<void>;
  /** Runs a task between two syncs, so that no older reply can replace what it stores. */
  runExclusiveTask: TaskQueue;
  /** Syncs now, after each local change, on reconnection, on return to the foreground and periodically. */
  start(): void;
  stop(): void;
}

interface SyncDependencies {
  api: ApiClient;
  profileStore: ProfileStore;
  store: RecordStore;
  services: Pick<Services, 'clock' | 'connectivity'>;
}

/** Exponential back-off. `jitter`, from 0 to 1, selects a point in the upper half of the interval. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + jitter)) / 2;
}

export function createSyncController(dependencies: SyncDependencies): SyncController {
  const { api, profileStore, store, services } = dependencies;
  const state = createStore<SyncStatus>(() => ({
    isSyncing: false,
    lastSyncedAt: null,
    lastFailure: null,
  }));
  const enqueueTask = createTaskQueue();
  let queuedSync: Promise<void> | undefined;
  let unsubscribeFunctions: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function hasPendingChanges(): boolean {
    const { pendingPatch } = profileStore.state.getState();
    return Object.keys(pendingPatch).length > 0 || listPendingEntries(store).length > 0;
  }

  function scheduleNextSync(): void {
    if (unsubscribeFunctions.length === 0) return;
    const idleDelayMs = hasPendingChanges() ? 0 : POLL_INTERVAL_MS;
    const delayMs = failureCount > 0 ? getRetryDelayMs(failureCount, Math.random()) : idleDelayMs;
    timer = setTimeout(syncNow, delayMs);
  }

  async function runSync(): Promise<void> {
    queuedSync = undefined;
    clearTimeout(timer);
    if (!services.connectivity.isOnline()) return;
    state.setState({ isSyncing: true });
    try {
      await syncProfile(profileStore, api);
      if (profileStore.getProfile().role === 'member') await syncRecords(store, api);
      failureCount = 0;
      state.setState({
        isSyncing: false,
        lastSyncedAt: services.clock.getNow(),
        lastFailure: null,
      });
    } catch (error) {
      failureCount += 1;
      state.setState({ isSyncing: false, lastFailure: getApiFailure(error) });
    }
    scheduleNextSync();
  }

  function syncNow(): Promise<void> {
    queuedSync ??= enqueueTask(runSync);
    return queuedSync;
  }

  function syncLocalChanges(): void {
    // A running sync ends by scheduling the next one, and a failing one has its retry scheduled.
    if (!state.getState().isSyncing && failureCount === 0 && hasPendingChanges()) void syncNow();
  }

  return {
    state,
    syncNow,
    runExclusiveTask: enqueueTask,

    start() {
      if (unsubscribeFunctions.length > 0) return;
      unsubscribeFunctions = [
        store.state.subscribe((current, previous) => {
          const hasNewUnreadable = current.unreadableNames.length > previous.unreadableNames.length;
          if (hasNewUnreadable) void syncNow();
          else syncLocalChanges();
        }),
        profileStore.state.subscribe(syncLocalChanges),
        services.connectivity.subscribe(syncNow),
        services.clock.subscribe(syncNow),
      ];
      void syncNow();
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      unsubscribeFunctions = [];
      clearTimeout(timer);
    },
  };
}
