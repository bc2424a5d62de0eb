import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '../api/apiFailure';
import { createTaskQueue } from '../store/createTaskQueue';

export interface RemoteState<Data> {
  /** The last successful result. A failed reload keeps it, unless the failure is `not_found`. */
  data: Data | undefined;
  failure: 'not_found' | 'failed' | null;
}

export interface RemoteData<Data> {
  state: StoreApi<RemoteState<Data>>;
  /** Never rejects. Calls made during a request share one further request. */
  reload: () => Promise<void>;
}

/** Holds a server resource in memory only. */
export function createRemoteData<Data>(loadData: () => Promise<Data>): RemoteData<Data> {
  const state = createStore<RemoteState<Data>>(() => ({ data: undefined, failure: null }));
  const enqueueTask = createTaskQueue();
  let queuedRequest: Promise<void> | undefined;

  async function runRequest(): Promise<void> {
    queuedRequest = undefined;
    if (state.getState().data === undefined && state.getState().failure === 'failed') {
      state.setState({ failure: null });
    }
    try {
      state.setState({ data: await loadData(), failure: null });
    } catch (error) {
      if (getErrorCode(error) === 'not_found') {
        state.setState({ data: undefined, failure: 'not_found' });
      } else state.setState({ failure: 'failed' });
    }
  }

  return { state, reload: () => (queuedRequest ??= enqueueTask(runRequest)) };
}
