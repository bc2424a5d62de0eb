import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../services/ServicesContext';

import { createRemoteData, type RemoteState } from './createRemoteData';

export interface RemoteResult<Data> extends RemoteState<Data> {
  reload: () => Promise<void>;
}

/** Loads when the screen gains focus and on reconnection. `loadData` must keep its identity. */
export function useRemoteData<Data>(loadData: () => Promise<Data>): RemoteResult<Data> {
  const { state, reload } = useMemo(() => createRemoteData(loadData), [loadData]);
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void reload();
    }, [isOnline, reload]),
  );
  return { ...useStore(state), reload };
}
