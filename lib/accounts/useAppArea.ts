import { useCallback, useSyncExternalStore } from 'react';

import type { LocalValue } from '../store/openLocalState';

import type { Account } from './Account';

/** Keeps a member who has just been enrolled on their plan, until they leave it. */
export const IS_PLAN_OPEN: LocalValue<boolean> = { name: 'isPlanOpen', defaultValue: false };

export type AppArea = 'welcome' | 'onboarding' | 'member' | 'coach';

function getAppArea(account: Account | undefined): AppArea {
  if (!account) return 'welcome';
  const { role, isOnboarded } = account.profileStore.getProfile();
  if (role === 'coach') return 'coach';
  return isOnboarded && !account.localState.getValue(IS_PLAN_OPEN) ? 'member' : 'onboarding';
}

/** Subscribes to a primitive value derived from the profile and local state of an optional account. */
function useAccountValue<Value>(account: Account | undefined, getValue: () => Value): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeProfile = account?.profileStore.state.subscribe(listener);
      const unsubscribeLocalState = account?.localState.state.subscribe(listener);
      return () => {
        unsubscribeProfile?.();
        unsubscribeLocalState?.();
      };
    },
    [account],
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** Returns the group of routes that `account` may open. */
export function useAppArea(account: Account | undefined): AppArea {
  return useAccountValue(account, () => getAppArea(account));
}

export function useIsLargeText(account: Account | undefined): boolean {
  return useAccountValue(account, () => account?.profileStore.getProfile().largeText ?? false);
}
