import { createContext, useCallback, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '../api/generated';
import { useIsOnline } from '../services/ServicesContext';
import type { LocalValue } from '../store/openLocalState';
import type { ContentSource } from '../sync/createContentCache';

import type { Account } from './Account';

export const AccountContext = createContext<Account | null>(null);

type OnboardingField =
  | 'condition'
  | 'birthYear'
  | 'sex'
  | 'heightCm'
  | 'startWeightKg'
  | 'goalWeightKg'
  | 'dailyCarbG'
  | 'enrolment';

/** The profile of a member who has finished onboarding. */
export type MemberProfile = Profile & { [Field in OnboardingField]-?: NonNullable<Profile[Field]> };

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

export function useProfile(): Profile {
  return useStore(useAccount().profileStore.state, (state) => state.profile);
}

/** For screens under `app/(member)`, whose guard requires a finished onboarding. */
export function useMemberProfile(): MemberProfile {
  const profile = useProfile();
  if (!profile.isOnboarded) throw new Error(`User ${profile.id} has isOnboarded false`);
  return profile as MemberProfile;
}

/** `localValue` must be a module constant. */
export function useLocalValue<Value>(
  localValue: LocalValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { localState } = useAccount();
  const value = useStore(localState.state, () => localState.getValue(localValue));
  const setValue = useCallback(
    (nextValue: Value) => localState.setValue(localValue, nextValue),
    [localState, localValue],
  );
  return [value, setValue];
}

export interface ContentResult<Content> {
  content: Content | undefined;
  isLoading: boolean;
  /** The phone has no stored copy, and the download failed. */
  hasError: boolean;
  retry: () => void;
}

/** Shows the stored copy at once and revalidates it. `source` must keep its identity between renders. */
export function useContent<Content>(source: ContentSource<Content>): ContentResult<Content> {
  const { content: cache, sync } = useAccount();
  const isOnline = useIsOnline();
  const entry = useStore(cache.state, (entries) => entries[source.name]);
  const loadContent = useCallback(() => {
    void cache.loadContent(source).then(async (content) => {
      if (content !== undefined) await cache.refreshContent(source);
    });
  }, [cache, source]);
  useEffect(loadContent, [loadContent, isOnline]);

  const content = entry?.content as Content | undefined;
  const hasError = entry?.hasError ?? false;
  // A successful sync shows that a stalled network has recovered, which no connectivity event does.
  // `refreshContent` changes the state only on success, so the error does not flicker.
  useEffect(() => {
    if (!hasError) return undefined;
    return sync.state.subscribe((current, previous) => {
      if (current.lastSyncedAt !== previous.lastSyncedAt) void cache.refreshContent(source);
    });
  }, [cache, hasError, source, sync]);

  return { content, isLoading: content === undefined && !hasError, hasError, retry: loadContent };
}
