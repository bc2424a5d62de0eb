import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../../lib/services/Connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Is online only while `baseConnectivity` is online and `setOnline(false)` is not in effect. */
export function createFakeConnectivity(baseConnectivity?: Connectivity): FakeConnectivity {
  const state = createStore(() => ({ isEnabled: true }));
  baseConnectivity?.subscribe(() => state.setState({}));
  return {
    isOnline: () => state.getState().isEnabled && (baseConnectivity?.isOnline() ?? true),
    subscribe: (listener) => state.subscribe(() => listener()),
    setOnline: (isEnabled) => state.setState({ isEnabled }),
  };
}
