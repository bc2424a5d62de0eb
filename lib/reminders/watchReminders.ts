import { shallow } from 'zustand/shallow';

import type { Account } from '../accounts/Account';
import { NOTIFICATION_PERMISSION } from './notificationPermission';
import { refreshReminders } from './refreshReminders';
import { SNOOZES } from './snoozes';

function listPlannerSources({ store, localState, profileStore }: Account): unknown[] {
  return [
    store.getRecords('medications'),
    store.getRecords('doseLogs'),
    store.getRecords('glucose'),
    store.getRecords('offScaleReadings'),
    profileStore.getProfile(),
    localState.getValue(SNOOZES),
    localState.getValue(NOTIFICATION_PERMISSION),
  ];
}

/**
 * Refreshes reminders now, after each change to what they depend on, and when the app returns to
 * the foreground. Returns the function that stops it.
 */
export function watchReminders(account: Account, onError: () => void): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let plannerSources = listPlannerSources(account);
  let isRefreshing = false;
  let isStale = false;
  let reschedulesAll = true;

  /** Changes that arrive during a refresh share one further refresh. */
  async function requestRefresh(): Promise<void> {
    isStale = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale) {
      isStale = false;
      try {
        await refreshReminders(account, { reschedulesAll, signal });
        reschedulesAll = false;
      } catch {
        if (!signal.aborted) onError();
      }
    }
    isRefreshing = false;
  }

  function handleStateChange(): void {
    const previousSources = plannerSources;
    plannerSources = listPlannerSources(account);
    if (!shallow(previousSources, plannerSources)) void requestRefresh();
  }

  const unsubscribers = [
    account.store.state.subscribe(handleStateChange),
    account.profileStore.state.subscribe(handleStateChange),
    account.localState.state.subscribe(handleStateChange),
    account.services.clock.subscribe(requestRefresh),
  ];
  void requestRefresh();

  return () => {
    abortController.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
